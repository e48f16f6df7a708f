const LOOPBACK = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])(:|\/|$)/i;

export const LOOPBACK_NOTE =
  'This link works on this computer only. Set PUBLIC_URL on the server to share it.';

/** A link for someone else: on the server's `PUBLIC_URL` if it has one, else on the address that the app uses. */
export function publicLink(
  publicUrl: string | null | undefined,
  baseUrl: string,
  path: string,
): { url: string; isLoopback: boolean } {
  const url = (publicUrl ?? baseUrl) + path;
  return { url, isLoopback: LOOPBACK.test(url) };
}
