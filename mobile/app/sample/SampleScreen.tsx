import { useSampleStore } from '@sugarhouse/client/sample/useSampleStore';
import { SAMPLE_NAME, SAMPLE_YEAR } from '@sugarhouse/core/sample/identity';
import type { ReactElement } from 'react';
import { SampleHome } from '@/components/sample/SampleHome';
import { Screen } from '@/components/ui/Screen';
import { QueryLoading } from '@/components/ui/States';
import { ReadOnlyStack } from '@/navigation/ReadOnlyStack';

const NOTICE = 'Simulated: no figure is real. Read-only.';

export default function SampleScreen(): ReactElement {
  const query = useSampleStore();
  if (query.data)
    return <ReadOnlyStack store={query.data} start={SampleHome} notice={NOTICE} seasonYear={SAMPLE_YEAR} />;
  return (
    <Screen title={SAMPLE_NAME}>
      <QueryLoading query={query} />
    </Screen>
  );
}
