import { SAMPLE_SITE_ID, SAMPLE_SOURCE_ID } from '@sugarhouse/core/sample/identity';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { SectionTitle } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useNav } from '@/navigation/hooks';
import { SampleRow } from './SampleOffer';

export const SAMPLE_SITE_ADDRESS = { sourceId: SAMPLE_SOURCE_ID, siteId: SAMPLE_SITE_ID };

/** The sample's lessons, on the Monitor screens. */
export function SampleLessons(): ReactElement {
  const navigation = useNav();
  return (
    <>
      <Row
        icon={Search}
        tone="danger"
        title="Find the leak"
        subtitle="Drag through the season and name the chewed line"
        onPress={() => navigation.navigate('Site', { ...SAMPLE_SITE_ADDRESS, guide: 'leak' })}
      />
      <Row
        icon={CalendarDays}
        tone="info"
        title="Moments of the season"
        subtitle="The first run, a hard freeze, a pump outage and more"
        onPress={() => navigation.navigate('Site', { ...SAMPLE_SITE_ADDRESS, guide: 'moments' })}
      />
      <Row
        icon={Bell}
        tone="warning"
        title="Alert rules"
        subtitle="What they would have caught"
        onPress={() => navigation.navigate('AlertSettings', SAMPLE_SITE_ADDRESS)}
      />
    </>
  );
}

/** Follows the sample's card in the site list. */
export function SampleLinks(): ReactElement {
  return (
    <>
      <SectionTitle title="Learn on the demo" />
      <SampleLessons />
      <SampleRow subtitle="Its map, materials, log, barrels and stats" />
    </>
  );
}
