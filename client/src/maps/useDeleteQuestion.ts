import { formatContents } from '@sugarhouse/core/maps/wording';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { useSharedMapIds } from '../sharing/useSharedMapIds';

/** What to ask before deleting a map. Undo brings back all of it but its share code. */
export function useDeleteQuestion(document: MapDocument): {
  title: string;
  message: string;
  confirmLabel: string;
} {
  const { id, name } = document.map;
  const contents = formatContents(document);
  const lost = contents
    ? `Everything on it goes too, on all your devices: ${contents}.`
    : 'Nothing is drawn on it.';
  const code = useSharedMapIds().includes(id) ? ' Its share code stops working for good.' : '';
  return { title: `Delete ${name}?`, message: lost + code, confirmLabel: 'Delete map' };
}
