import { formatBrix } from '@sugarhouse/core/log/arithmetic';
import type { BrixDoubt } from '@sugarhouse/core/log/loadEntry';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { ask } from '@/components/ui/overlays';

/** Resolves with the Brix to save, as it would be typed, or null to go on editing. */
export function askAboutBrix({ typed, perhaps }: BrixDoubt): Promise<string | null> {
  const keep = { label: `Save as ${typed} Brix`, value: String(typed) };
  return ask({
    icon: FlaskConical,
    title: `Is it really ${typed} Brix?`,
    message: 'Sap from the tree is usually 1 to 4 Brix. This reads like concentrate.',
    choices:
      perhaps === null
        ? [keep]
        : [
            { label: `Save as ${formatBrix(perhaps)} Brix`, value: String(perhaps) },
            { ...keep, look: 'outline' },
          ],
    cancelLabel: 'Keep editing',
  });
}
