import type { LatLon } from '../../records/map';

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = new RegExp(`^(-?)(${NUMBER})(?: (${NUMBER}))?(?: (${NUMBER}))?$`);
const MAX_LENGTH = 80;

/** Degrees, with minutes and seconds if given. Only the last part may have a fraction. */
function angleOf(text: string): number {
  const [, minus, ...given] = ANGLE.exec(text.trim()) ?? [];
  const parts = given.filter(Boolean).map(Number);
  const isSound = parts.every(
    (part, at) => (at === 0 || part < 60) && (at === parts.length - 1 || Number.isInteger(part)),
  );
  if (parts.length === 0 || !isSound) return NaN;
  return (minus ? -1 : 1) * parts.reduce((sum, part, at) => sum + part / 60 ** at, 0);
}

/** With N, S, E or W (O in French), before or after each angle, in either order. */
function byCompass(text: string): LatLon[] {
  const letters: string[] = text.match(/[NSEWO]/g) ?? [];
  const angles = text.split(/[NSEWO]/).filter((part) => part.trim() !== '');
  const latAt = letters.findIndex((letter) => 'NS'.includes(letter));
  if (letters.length !== 2 || angles.length !== 2 || latAt < 0 || 'NS'.includes(letters[1 - latAt]!))
    return [];
  const signed = (at: number): number =>
    Math.abs(angleOf(angles[at]!)) * ('SWO'.includes(letters[at]!) ? -1 : 1);
  return [[signed(latAt), signed(1 - latAt)]];
}

const inMapleCountry = ([lat, lon]: LatLon): boolean => lat > 35 && lat < 52 && lon > -98 && lon < -55;

/** A forgotten minus or a swapped pair is offered first where that lands in maple country, and then what was typed. */
function bySign(text: string): LatLon[] {
  const parts = text.split(' ');
  const half = parts.length / 2;
  if (!Number.isInteger(half)) return [];
  const [first, second] = [angleOf(parts.slice(0, half).join(' ')), angleOf(parts.slice(half).join(' '))];
  const meant: LatLon[] = [
    [first, -second],
    [second, first],
  ];
  return [...meant.filter(inMapleCountry), [first, second]];
}

/** The places that typed coordinates may mean, the likeliest first; none if the text is not coordinates. */
export function readCoordinates(typed: string): LatLon[] {
  if (typed.length > MAX_LENGTH) return [];
  // With no point anywhere and a gap between the two, a comma inside a number is a decimal comma.
  const hasDecimalCommas = !typed.includes('.') && /\d,\d.*[\s;].*\d,\d/.test(typed);
  const text = (hasDecimalCommas ? typed.replace(/(\d),(?=\d)/g, '$1.') : typed)
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[\s,;°º'"′″’”()+]+/g, ' ')
    .trim();
  const readings = /[NSEWO]/.test(text) ? byCompass(text) : bySign(text);
  return readings.filter(([lat, lon]) => Math.abs(lat) <= 85 && Math.abs(lon) <= 180);
}

export const formatCoordinates = ([lat, lon]: LatLon): string =>
  `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(5)}° ${lon < 0 ? 'W' : 'E'}`;
