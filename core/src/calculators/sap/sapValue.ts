import type { Rate } from '../../records/supplier';
import { BRIX, GALLONS, PERCENT, toShown, type UnitSystem } from '../../units/measures';
import { SAP_SUGAR, SAP_VOLUME, TARGET_DENSITY } from '../commonFields';
import { defineCalculator, MORE_OPTIONS } from '../declaration';
import { exactRatio, JONES_CONSTANTS, RAW_SAP_MAX_BRIX } from '../jonesRule';
import {
  DOLLARS,
  POUNDS_PER_GALLON,
  PRICE_PER_GALLON,
  PRICE_PER_GALLON_BRIX,
  PRICE_PER_POUND,
} from '../measures';
import { TRADE_POUNDS_PER_GALLON } from '../sucrose';

/** The result as a supplier's rate: four decimals, in the unit on screen. */
export const supplierRate = (perGalBrix: number, system: UnitSystem): Rate => ({
  type: 'perGallonBrix',
  amount: Number(toShown(perGalBrix, PRICE_PER_GALLON_BRIX[system]).toFixed(4)),
  unit: system === 'us' ? 'gal' : 'L',
});

export const sapValue = defineCalculator({
  id: 'sapValue',
  title: 'Sap value',
  summary: 'A fair price from the bulk syrup price',
  keywords: 'buy sell pay rate share supplier money worth',
  fields: {
    sapBrix: SAP_SUGAR,
    bulkPerLb: {
      label: 'Bulk syrup price',
      hint: 'By weight, not by volume.',
      measure: PRICE_PER_POUND,
      min: 0.5,
      max: 10,
    },
    sharePct: {
      label: 'Seller’s share',
      hint: 'Half is traditional.',
      measure: PERCENT,
      min: 0,
      max: 100,
      default: 50,
    },
    sapGal: { ...SAP_VOLUME, optional: true },
    targetBrix: { ...TARGET_DENSITY, section: MORE_OPTIONS },
  },
  outputs: {
    value: { label: 'Value of the sap', measure: DOLLARS },
    perGal: { label: 'Price of this sap', measure: PRICE_PER_GALLON },
    perGalBrix: { label: 'Rate for any sap', measure: PRICE_PER_GALLON_BRIX },
    exactPerGal: { label: 'Price corrected for concentrate', measure: PRICE_PER_GALLON },
  },
  example: { sapBrix: 2.2, bulkPerLb: 2.5, sapGal: 1000 },
  guide: {
    best: 'Agree on the bulk price and the share before the season, and test every load.',
    avoid: 'Typing a price per gallon. That overpays elevenfold.',
  },
  compute({ sapBrix, bulkPerLb, sharePct, sapGal, targetBrix }, { round, exact }) {
    const sellersPrice = (bulkPerLb * TRADE_POUNDS_PER_GALLON * sharePct) / 100;
    const perGalBrix = sellersPrice / JONES_CONSTANTS[targetBrix];
    const perGal = perGalBrix * sapBrix;
    const isConcentrate = sapBrix > RAW_SAP_MAX_BRIX;
    return {
      outputs: {
        value: sapGal && sapGal * perGal,
        perGal,
        perGalBrix,
        exactPerGal: isConcentrate ? sellersPrice / exactRatio(sapBrix, targetBrix) : undefined,
      },
      beside: sapGal ? 'perGal' : undefined,
      advice: `Pay ${round(perGalBrix, PRICE_PER_GALLON_BRIX)}, and sweeter loads earn more on their own.`,
      cautions: [
        isConcentrate && 'A rate per Brix underpays concentrate. The corrected price pays for all its sugar.',
      ],
      working: [
        [
          'Seller’s part of the syrup',
          `${exact(bulkPerLb, PRICE_PER_POUND)} × ${exact(TRADE_POUNDS_PER_GALLON, POUNDS_PER_GALLON)} × ${exact(sharePct, PERCENT)} = ${exact(sellersPrice, PRICE_PER_GALLON)}`,
        ],
        ['Rate', `That ÷ ${JONES_CONSTANTS[targetBrix]} = ${exact(perGalBrix, PRICE_PER_GALLON_BRIX)}`],
        ['Price', `That × ${exact(sapBrix, BRIX)} = ${exact(perGal, PRICE_PER_GALLON)}`],
        sapGal !== undefined && [
          'Value',
          `That × ${exact(sapGal, GALLONS)} = ${round(sapGal * perGal, DOLLARS)}`,
        ],
      ],
    };
  },
});
