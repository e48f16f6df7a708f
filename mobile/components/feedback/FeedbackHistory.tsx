import { useFeedbackSending, useKeptFeedback } from '@sugarhouse/client/feedback/hooks';
import { isWaiting } from '@sugarhouse/client/feedback/outbox';
import { useIsOnline } from '@sugarhouse/client/state/hooks';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { SectionTitle } from '@/components/ui/Card';
import { QueryLoading } from '@/components/ui/States';
import { FeedbackCard } from './FeedbackCard';

export function FeedbackHistory(): ReactElement | null {
  const kept = useKeptFeedback();
  const sending = useFeedbackSending();
  const isOnline = useIsOnline();
  if (kept.error) return <QueryLoading query={kept} />;
  if (kept.data.length === 0) return null;
  return (
    <>
      <SectionTitle title="Your messages" />
      {isOnline && sending.error && kept.data.some(isWaiting) && (
        <Banner
          tone="warning"
          message={`${sending.error.message} Sugarhouse keeps trying.`}
          action={{ label: 'Try now', onPress: () => void sending.refetch() }}
        />
      )}
      {[...kept.data].reverse().map((item) => (
        <FeedbackCard key={item.message.id} kept={item} />
      ))}
    </>
  );
}
