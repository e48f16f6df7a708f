import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Spline from 'lucide-react-native/icons/spline';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { EmptyState } from '@/components/ui/States';

/** What to draw on an empty map, in the order that a woods is laid out. */
export function FirstSteps(): ReactElement {
  return (
    <>
      <EmptyState
        icon={ClipboardList}
        title="Nothing to list yet"
        message="Draw these three things, and the list writes itself."
      />
      <Row
        icon={MapPin}
        title="1. Pin the tank or pump house"
        subtitle="At the low point, where sap ends up."
      />
      <Row
        icon={Spline}
        title="2. Draw a mainline to it"
        subtitle="Branches join wherever their ends touch it."
      />
      <Row
        icon={Trees}
        title="3. Draw an area around the trees"
        subtitle="It counts the taps. Laterals are estimated, so you need not draw them."
      />
    </>
  );
}
