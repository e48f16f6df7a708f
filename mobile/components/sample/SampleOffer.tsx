export function SampleOffer(): null {
  return null;
}
