export function FeedbackSender(): null {
  return null;
}
