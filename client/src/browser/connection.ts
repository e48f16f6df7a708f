export function watchConnection(listener: (isOnline: boolean) => void): () => void {
  const watching = new AbortController();
  for (const event of ['online', 'offline'])
    window.addEventListener(event, () => listener(navigator.onLine), watching);
  listener(navigator.onLine);
  return () => watching.abort();
}
