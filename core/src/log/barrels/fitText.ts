const SMALLEST_SIZE = 4;
export const LINE_HEIGHT = 1.2;

/** Widths in ems, at or just above those of bold Helvetica, Arial and Roboto, so that a fitted line never clips. */
const WIDTHS: [RegExp, number][] = [
  [/[ .,:;'!|/()ijlftI-]/, 0.34],
  [/[\d#$r]/, 0.58],
  [/[mwMW@%]/, 0.98],
  [/[a-zß-ÿ]/, 0.62],
  [/[ -ÿ]/, 0.78],
];
const WIDEST = 1.3;

export const textWidth = (text: string, size: number): number =>
  [...text].reduce((ems, letter) => ems + (WIDTHS.find(([of]) => of.test(letter))?.[1] ?? WIDEST), 0) * size;

/** Null when a word is too long for a line and `splitWords` is off. */
function wrap(text: string, size: number, width: number, splitWords: boolean): string[] | null {
  const lines: string[] = [];
  for (const paragraph of text.split('\n')) {
    let line = '';
    for (const word of paragraph.split(/\s+/).filter(Boolean)) {
      const tooLong = textWidth(word, size) > width;
      if (tooLong && !splitWords) return null;
      (tooLong ? [...word] : [word]).forEach((piece, index) => {
        const longer = line === '' || index > 0 ? line + piece : `${line} ${piece}`;
        const fits = textWidth(longer, size) <= width;
        if (!fits) lines.push(line);
        line = fits ? longer : piece;
      });
    }
    if (line !== '') lines.push(line);
  }
  return lines;
}

/** The largest size up to `maxSize` at which all of `text` fits the box, and its lines. Nothing is cut off. */
export function fitText(
  text: string,
  box: { width: number; height: number },
  maxSize: number,
): { size: number; lines: string[] } {
  for (let size = maxSize; size >= SMALLEST_SIZE; size -= 0.5) {
    const lines = wrap(text, size, box.width, size <= maxSize / 2);
    if (lines && lines.length * size * LINE_HEIGHT <= box.height) return { size, lines };
  }
  // More typed lines than the box has room for: run them together.
  if (text.includes('\n')) return fitText(text.replace(/\s*\n\s*/g, ', '), box, maxSize);
  return { size: SMALLEST_SIZE, lines: wrap(text, SMALLEST_SIZE, box.width, true) ?? [] };
}
