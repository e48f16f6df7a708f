/** Crockford's base 32, which has no I, L, O or U to misread. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SHARE_ID_LENGTH = 20;
const RANDOM_LENGTH = 18;
/** A prime that two characters can hold. It catches every wrong character and every swap of neighbours. */
const MODULUS = 1021;

const remainderOf = (characters: string): number =>
  [...characters].reduce((rest, character) => (rest * 32 + ALPHABET.indexOf(character)) % MODULUS, 0);

/** 90 of a version 4 UUID's random bits, then two check characters. */
export function shareIdFrom(randomUuid: string): string {
  const [first, second, , , last] = randomUuid.split('-');
  const bits = [...`${first}${second}${last}`]
    .map((digit) => parseInt(digit, 16).toString(2).padStart(4, '0'))
    .join('');
  const random = Array.from(
    { length: RANDOM_LENGTH },
    (_, at) => ALPHABET[parseInt(bits.slice(at * 5, at * 5 + 5), 2)],
  ).join('');
  const check = (MODULUS - remainderOf(`${random}00`)) % MODULUS;
  return random + ALPHABET[check >> 5] + ALPHABET[check & 31];
}

export const isShareId = (text: string): boolean =>
  text.length === SHARE_ID_LENGTH &&
  [...text].every((character) => ALPHABET.includes(character)) &&
  remainderOf(text) === 0;

/** Forgives case, spaces, dashes and look-alike letters. */
export const tidyShareId = (typed: string): string =>
  typed
    .toUpperCase()
    .replace(/[\s\u2010-\u2015._-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V');

/** In groups of four, for reading aloud. */
export const formatShareId = (shareId: string): string => shareId.match(/.{4}/g)!.join('-');

/** Where the server's web app opens a shared map. */
export const sharePath = (shareId: string): string => `/s/${shareId}`;
