export interface Citation {
  /** Where the formula really comes from. */
  source: string;
  /** How far that source vouches for it. */
  confidence: string;
  /** The producers' manual on the same topic, as further reading. Never a guessed page. */
  manual: { edition: string; pages: string; heading: string } | null;
}

const usdaManual = (page: number, heading: string): Citation['manual'] => ({
  edition: 'USDA maple sirup manual, early edition',
  pages: `p. ${page}`,
  heading,
});

const SAP_PRODUCTION_CHAPTER: Citation['manual'] = {
  edition: 'North American Maple Syrup Producers Manual, 2nd ed. (2006)',
  pages: 'pp. 81–116',
  heading: 'Chapter on sap production: tapping, collection and storage',
};

const DERIVED = 'Derived. No published maple figure confirms it.';

export const CITATIONS = {
  sapToSyrup: {
    source: 'Perkins and Isselhardt, “The ‘Jones Rule of 86’ Revisited”',
    confidence: 'Known second-hand. The paper uses 87.1 and 88.2; this app uses 87 and 88.1.',
    manual: usdaManual(13, 'Rule of 86'),
  },
  sapValue: {
    source: 'Farming Magazine, “Buying Sap”',
    confidence: 'The formula is published. No full price table was found.',
    manual: null,
  },
  hydrometer: {
    source: 'Leader Evaporator, Half Pint manual, 2014, pp. 18–19',
    confidence: 'The syrup chart is published. The sap table is derived from sugar density.',
    manual: usdaManual(34, 'Correcting for temperature'),
  },
  drawOff: {
    source: 'Leader Evaporator, Half Pint manual, 2014, p. 16; IAPWS-IF97',
    confidence: 'The 7.1 °F rise is published. So is 7.5 °F, for 67 Brix rather than exactly 66.9.',
    manual: usdaManual(17, 'Drawing off the sirup'),
  },
  thinning: {
    source: 'Sugar mass balance',
    confidence: DERIVED,
    manual: usdaManual(36, 'Adjusting the density of the sirup'),
  },
  blending: {
    source: 'Sugar mass balance; Beer–Lambert law',
    confidence: DERIVED,
    manual: usdaManual(36, 'Alligation (Pearson’s square)'),
  },
  grade: {
    source: 'USDA AMS, United States Standards for Grades of Maple Syrup, 2015, §52.5961–52.5962',
    confidence: 'Published limits.',
    manual: null,
  },
  syrupWeight: {
    source: 'NBS Circular C440, Table 117',
    confidence: 'Published; the table is known second-hand.',
    manual: usdaManual(32, 'Weight method'),
  },
  roConcentrate: {
    source: 'Boily, Agri-Réseau; sugar mass balance',
    confidence: 'The rule of thumb is published. The balance is derived.',
    manual: null,
  },
  membraneHealth: {
    source: 'Ecocert Canada pure-water test; FilmTec temperature factor',
    confidence: 'The method is published. The 85 % and 115 % limits are this app’s own.',
    manual: null,
  },
  evaporator: {
    source: 'Ohio State Maple; Leader Evaporator',
    confidence: 'Heat contents are published. Efficiencies other than wood’s are this app’s own.',
    manual: usdaManual(16, 'Rates of evaporation'),
  },
  tankVolume: { source: 'Geometry', confidence: 'Derived.', manual: usdaManual(9, 'Storage tanks') },
  payback: { source: 'Simple payback', confidence: 'Derived. Interest and tax are left out.', manual: null },
  pipeVolume: {
    source: 'Geometry',
    confidence: 'Derived. Mainline bores are assumed to be Schedule 40.',
    manual: SAP_PRODUCTION_CHAPTER,
  },
  mainlineSize: {
    source: 'Engineering estimate (Manning); Ohio State Maple',
    confidence: 'This is not the manual’s table, which was not available.',
    manual: SAP_PRODUCTION_CHAPTER,
  },
  pumpCfm: { source: 'UNH Extension', confidence: 'Published allowance.', manual: SAP_PRODUCTION_CHAPTER },
  lineTightness: {
    source: 'Gas law; Ohio State Maple allowance',
    confidence: 'Derived. No leak-down standard was found, so the bands are this app’s own.',
    manual: SAP_PRODUCTION_CHAPTER,
  },
  lift: {
    source: 'Wilmot, The Maple News',
    confidence: 'The constant is published. Design limits for ladders were not found.',
    manual: SAP_PRODUCTION_CHAPTER,
  },
  naturalVacuum: { source: 'Wilmot, The Maple News', confidence: 'The constant is published.', manual: null },
  tapsPerTree: {
    source: 'Traditional and conservative guidelines',
    confidence: 'Known second-hand. The 2022 manual’s revised guidelines were not available.',
    manual: SAP_PRODUCTION_CHAPTER,
  },
} satisfies Record<string, Citation>;

export type CalculatorId = keyof typeof CITATIONS;

/** `USDA maple sirup manual, early edition, p. 13: Rule of 86` */
export function furtherReading(id: CalculatorId): string | null {
  const { manual } = CITATIONS[id];
  return manual && `${manual.edition}, ${manual.pages}: ${manual.heading}`;
}
