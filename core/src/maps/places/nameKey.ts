const SHORT_FORMS: Record<string, string> = {
  st: 'saint',
  ste: 'saint',
  sainte: 'saint',
  mt: 'mount',
  ft: 'fort',
};

/** A name as it is compared: no case, accents or punctuation, and St, Ste and Sainte all as Saint. */
export const nameKey = (name: string): string =>
  (/^[ -~]*$/.test(name) ? name : name.normalize('NFD'))
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\s,.()/–—-]+/g, ' ')
    .trim()
    .replace(/\b(st|ste|sainte|mt|ft)(?= )/g, (word) => SHORT_FORMS[word]!);
