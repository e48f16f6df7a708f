import { describe, expect, it } from 'vitest';
import { findCalculator, searchCalculators } from './catalog';
import { exampleEntries, keptEntries, readForm } from './form';

const typed = (text, system = 'us') => ({ text, system, at: 1 });
const formOf = (id, entries, system = 'us', sources?) =>
  readForm(findCalculator(id)!, entries, system, sources);
const fieldOf = (form, name) => form.fields.find((field) => field.name === name);

describe('a calculator’s form', () => {
  it('asks for what is missing without calling it wrong', () => {
    const form = formOf('roConcentrate', { feedGal: typed('100') });
    expect(form.missing).toEqual(['Sap sugar', 'Concentrate sugar']);
    expect(form.fields.filter(({ error }) => error)).toEqual([]);
  });

  it('shows typed text in the other units and keeps computing from what was typed', () => {
    const entries = { sapBrix: typed('2,5'), sapGal: typed('200') };
    const metric = formOf('sapToSyrup', entries, 'metric');
    expect([fieldOf(metric, 'sapGal').text, fieldOf(metric, 'sapBrix').text]).toEqual(['757.1', '2,5']);
    expect(metric.result!.outputs).toEqual(formOf('sapToSyrup', entries).result!.outputs);
  });

  it('treats a limit typed in metric as the limit', () => {
    expect(formOf('tapsPerTree', { diameterIn: typed('30.48', 'metric') }).result!.outputs.taps).toBe(1);
    const entries = { liquid: { value: 'sap' }, readingBrix: typed('2'), sampleF: typed('32') };
    expect(fieldOf(formOf('hydrometer', entries, 'metric'), 'sampleF').text).toBe('0');
    expect(formOf('hydrometer', { ...entries, sampleF: typed('0', 'metric') }).result).toBeDefined();
  });

  it('gives no result while an optional field holds nonsense', () => {
    const form = formOf('sapToSyrup', { sapBrix: typed('2'), sapGal: typed('1..2') });
    expect(form.result).toBeUndefined();
    expect(fieldOf(form, 'sapGal').error).toMatch(/Enter a number/);
  });

  it('asks what a bore of 1,049 means, and reads 1,200 gallons as thousands', () => {
    expect(fieldOf(formOf('pipeVolume', { boreIn: typed('1,049') }), 'boreIn').error).toBe(
      'Type 1049 or 1.049.',
    );
    expect(fieldOf(formOf('sapToSyrup', { sapGal: typed('1,200') }), 'sapGal').value).toBe(1200);
  });

  it('falls back to the default for an emptied field, and to the producer’s setting before that', () => {
    const entries = { transmittancePct: typed('60'), brix: typed('66.5'), minimumBrix: typed('') };
    expect(formOf('grade', entries).result!.outputs.densityOk).toBe(true);
    const vermont = formOf('grade', entries, 'us', { defaults: { minimumBrix: 66.9 } });
    expect(vermont.result!.outputs.densityOk).toBe(false);
    expect(fieldOf(vermont, 'minimumBrix').placeholder).toBe('66.9');
  });

  it('drops a remembered choice that no longer applies', () => {
    const entries = { calibrationF: { value: 38 }, readingBrix: typed('66.9'), sampleF: typed('60') };
    expect(formOf('hydrometer', entries).result!.outputs.correctedBrix).toBe(66.9);
  });

  it('never applies a remembered elevation to a sensor’s reading', () => {
    const entries = exampleEntries(findCalculator('drawOff')!);
    const form = formOf('drawOff', entries, 'us', {
      sensed: { pressureKind: 'station', pressureInHg: 27.1 },
    });
    expect(form.result!.outputs.waterBoilF).toBeCloseTo(207, 1);
    expect(form.fields.map(({ name }) => name)).toEqual(['targetBrix']);
  });

  it('keeps the user’s benchmark when cleared, but not an example’s', () => {
    const membrane = findCalculator('membraneHealth')!;
    const entries = { ...exampleEntries(membrane), benchmarkGpm: typed('11'), todayGpm: typed('9') };
    expect(keptEntries(membrane, entries)).toEqual({ benchmarkGpm: typed('11') });
  });
});

it('finds calculators by the start of their words', () => {
  const found = (query) =>
    searchCalculators(query).flatMap(({ calculators }) => calculators.map(({ id }) => id));
  expect(found('  Reverse OSMO')).toEqual(['roConcentrate', 'membraneHealth', 'payback']);
  expect(found('draw-off')).toEqual(['drawOff']);
  expect(found('zebra')).toEqual([]);
  expect(found('')).toHaveLength(20);
});
