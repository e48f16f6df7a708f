import type { LineCondition, SiteStatus } from './siteStatus';

/** What to tell someone who is dragging through a season in search of a leak. It never names the line. */
export function leakHuntHint({ lines, freezing }: SiteStatus, isLive: boolean): string {
  const anyLineIs = (condition: LineCondition): boolean => lines.some((line) => line.condition === condition);
  if (anyLineIs('leak'))
    return 'There it is: the pump holds, and one line has fallen far under it. Tap that line.';
  if (anyLineIs('noVacuum'))
    return 'Every line is down and so is the pump, so this is no leak. Look for another dip.';
  if (freezing) return 'The lines are frozen here, and hide their leaks. Drag on to a deep dip in the green.';
  return isLive
    ? 'Something chewed a line this spring. Drag the timeline below to a deep dip in the green.'
    : 'No leak here: every line keeps close to the pump. Drag on to a deep dip in the green.';
}
