// Each browser also claims to be those listed after it.
const BROWSERS = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ };
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Mac: /Mac/,
  Windows: /Windows/,
  Chromebook: /CrOS/,
  Linux: /Linux/,
};

/** "Safari on iPhone": enough to tell one's own devices apart. */
export function describeBrowser(userAgent: string): string {
  const firstMatch = (patterns: Record<string, RegExp>): string | undefined =>
    Object.entries(patterns).find(([, pattern]) => pattern.test(userAgent))?.[0];
  return [firstMatch(BROWSERS) ?? 'Browser', firstMatch(SYSTEMS)].filter(Boolean).join(' on ');
}
