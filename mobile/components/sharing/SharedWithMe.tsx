export function SharedWithMe(): null {
  return null;
}
