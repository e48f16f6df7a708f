import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function FeedbackScreen(): ReactElement {
  return <Screen title="Feedback">{null}</Screen>;
}
