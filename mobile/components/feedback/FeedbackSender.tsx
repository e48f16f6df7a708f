import { useFeedbackSending } from '@sugarhouse/client/feedback/hooks';

/** Sends queued feedback whatever screen is open. */
export function FeedbackSender(): null {
  useFeedbackSending();
  return null;
}
