import type { Tone } from '@sugarhouse/core/calculators/pictures';
import type { Result } from '@sugarhouse/core/calculators/run';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';

export const KIT_TONES = { good: 'success', caution: 'warning', bad: 'danger' } as const satisfies Record<
  Tone,
  string
>;

export function Advice({ result }: { result: Result }): ReactElement {
  return <Banner testID="advice" tone={KIT_TONES[result.tone]} message={result.advice} />;
}
