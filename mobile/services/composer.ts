import * as MailComposer from 'expo-mail-composer';
import * as SMS from 'expo-sms';

/** Opens the phone's own message composer. Resolves false where there is none. With no number, it asks for one. */
export async function composeText(phone: string, body: string): Promise<boolean> {
  if (!(await SMS.isAvailableAsync())) return false;
  await SMS.sendSMSAsync(phone ? [phone] : [], body);
  return true;
}

/** Opens the phone's own mail composer. Resolves false where there is none. */
export async function composeEmail(email: string, subject: string, body: string): Promise<boolean> {
  if (!(await MailComposer.isAvailableAsync())) return false;
  await MailComposer.composeAsync({ recipients: email ? [email] : [], subject, body });
  return true;
}
