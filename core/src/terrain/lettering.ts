// Contour labels are drawn as pen strokes, so a tile needs no font and looks the same on a server and a phone.
type Dot = readonly [x: number, y: number];
type Stroke = readonly Dot[];

/** Part of an ellipse, between two angles in degrees clockwise from east. */
function arc(x: number, y: number, radiusX: number, radiusY: number, from = 0, to = 360): Dot[] {
  const steps = Math.ceil(Math.abs(to - from) / 30);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const angle = ((from + ((to - from) * step) / steps) * Math.PI) / 180;
    return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
  });
}

function through(...xy: number[]): Dot[] {
  return Array.from({ length: xy.length / 2 }, (_, at) => [xy[2 * at]!, xy[2 * at + 1]!]);
}

/** In points. A digit is 4 wide and 7 tall, with y downwards. */
const HEIGHT = 7;
const GAP = 2;
const GLYPHS: Record<string, { width: number; strokes: Stroke[] }> = {
  '0': { width: 4, strokes: [[...arc(2, 2.4, 2, 2.4, 180), ...arc(2, 4.6, 2, 2.4, 0, 180), [0, 2.4]]] },
  '1': { width: 2.4, strokes: [through(0, 1.4, 2, 0, 2, 7)] },
  '2': { width: 4, strokes: [[...arc(2, 1.9, 1.9, 1.9, 195, 395), ...through(0, 7, 4, 7)]] },
  '3': { width: 4, strokes: [arc(1.9, 1.65, 1.8, 1.65, 205, 450), arc(1.9, 5.15, 2, 1.85, 270, 515)] },
  '4': { width: 4.2, strokes: [through(3.2, 7, 3.2, 0, 0, 5, 4.3, 5)] },
  '5': { width: 4, strokes: [[...through(3.7, 0, 0.7, 0), ...arc(1.8, 4.8, 2.2, 2.2, 232, 505)]] },
  '6': { width: 4, strokes: [arc(2, 4.9, 2, 2.1), arc(3.2, 4.6, 3.2, 4.6, 180, 270)] },
  '7': { width: 4, strokes: [through(0, 0, 4, 0, 1.3, 7)] },
  '8': { width: 4, strokes: [arc(2, 1.6, 1.75, 1.6), arc(2, 5.1, 2, 1.9)] },
  '9': { width: 4, strokes: [arc(2, 2.1, 2, 2.1), arc(0.8, 2.4, 3.2, 4.6, 0, 90)] },
  '-': { width: 3, strokes: [through(0, 4, 3, 4)] },
  ' ': { width: 0, strokes: [] },
  f: {
    width: 2.2,
    strokes: [[[0.9, 7], ...arc(2.4, 1.5, 1.5, 1.5, 180, 275)], through(-0.2, 2.6, 2.4, 2.6)],
  },
  t: { width: 2.4, strokes: [[[0.8, 1], ...arc(2.1, 5.7, 1.3, 1.3, 180, 80)], through(-0.3, 2.6, 2.3, 2.6)] },
  m: {
    width: 5.6,
    strokes: [
      through(0, 2.4, 0, 7),
      [...arc(1.4, 3.9, 1.4, 1.5, 180), [2.8, 7]],
      [...arc(4.2, 3.9, 1.4, 1.5, 180), [5.6, 7]],
    ],
  },
};

export const textWidth = (text: string): number =>
  [...text].reduce((width, letter) => width + GLYPHS[letter]!.width + GAP, -GAP);

/** The text's strokes, in points from its middle. */
export function strokesOf(text: string): Stroke[] {
  let pen = -textWidth(text) / 2;
  return [...text].flatMap((letter) => {
    const { width, strokes } = GLYPHS[letter]!;
    const left = pen;
    pen += width + GAP;
    return strokes.map((stroke) => stroke.map(([x, y]): Dot => [left + x, y - HEIGHT / 2]));
  });
}
