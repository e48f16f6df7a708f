export const PROBLEM_MESSAGES = {
  revoked: 'Its owner has stopped sharing this map, or replaced the code. Ask for a new one.',
  unknown: 'No map is shared under this ID. Ask its owner to show the code again.',
  otherServer:
    'This map is shared on another Sugarhouse server. Open the code with the phone’s own camera, or ask for the no-signal code.',
  typo: 'That ID has a typo in it. Check it against the 20 letters and digits under the code.',
  damaged: 'This code is damaged, so the map could not be read. Scan it again.',
  damagedFile: 'This file is damaged or cut short. Ask for it to be sent again.',
  newer: 'This map was shared from a newer Sugarhouse. Update the app, then try again.',
  tooLarge: 'This map is too large to open. Ask for its link instead.',
  foreign: 'That is not a Sugarhouse map code.',
  foreignFile: 'That is not a shared map file. For GPX, KML or GeoJSON, use Import file on the map list.',
  barrelLabel: 'That is a barrel label, not a map. Scan it from Barrels, on the Log tab.',
  sampleLabel: 'That is the label of a simulated barrel in the demo sugarbush, not a map.',
};
export type ProblemKind = keyof typeof PROBLEM_MESSAGES;

/** Why a code or a file gave no map. The message is fit to show. */
export class ShareProblem extends Error {
  constructor(readonly kind: ProblemKind) {
    super(PROBLEM_MESSAGES[kind]);
  }
}
