export function SharedChip(_props: { mapId: string }): null {
  return null;
}
