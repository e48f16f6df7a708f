function open(href: string): true {
  Object.assign(document.createElement('a'), { href }).click();
  return true;
}

/** A browser cannot say whether it can send a text. One with a touch screen is taken for a phone. */
export const composeText = async (phone: string, body: string): Promise<boolean> =>
  matchMedia('(pointer: coarse)').matches &&
  open(`sms:${phone.replace(/[^\d+]/g, '')}?body=${encodeURIComponent(body)}`);

// expo-mail-composer's web version writes spaces as "+", which mail programs show as they are.
export async function composeEmail(email: string, subject: string, body: string): Promise<boolean> {
  const address = email.split('@').map(encodeURIComponent).join('@');
  const lines = encodeURIComponent(body.replaceAll('\n', '\r\n'));
  return open(`mailto:${address}?subject=${encodeURIComponent(subject)}&body=${lines}`);
}
