export interface PipeSize {
  nominalIn: number;
  name: string;
  boreIn: number;
}

/** Lateral tubing is named for its bore. Mainline is taken to have Schedule 40 bores. */
export const PIPE_SIZES: readonly PipeSize[] = [
  { nominalIn: 0.1875, name: '3/16', boreIn: 0.1875 },
  { nominalIn: 0.25, name: '1/4', boreIn: 0.25 },
  { nominalIn: 0.3125, name: '5/16', boreIn: 0.3125 },
  { nominalIn: 0.5, name: '1/2', boreIn: 0.622 },
  { nominalIn: 0.75, name: '3/4', boreIn: 0.824 },
  { nominalIn: 1, name: '1', boreIn: 1.049 },
  { nominalIn: 1.25, name: '1¼', boreIn: 1.38 },
  { nominalIn: 1.5, name: '1½', boreIn: 1.61 },
  { nominalIn: 2, name: '2', boreIn: 2.067 },
  { nominalIn: 3, name: '3', boreIn: 3.068 },
];

/** A size that is not a standard one is taken as its own bore. */
export const pipeSize = (nominalIn: number): PipeSize =>
  PIPE_SIZES.find((size) => size.nominalIn === nominalIn) ?? {
    nominalIn,
    name: String(nominalIn),
    boreIn: nominalIn,
  };

export const pipeCubicInches = (boreIn: number, lengthFt: number): number =>
  (Math.PI / 4) * boreIn ** 2 * lengthFt * 12;
