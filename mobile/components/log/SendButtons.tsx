import type { Supplier } from '@sugarhouse/core/records/supplier';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { showToast } from '@/components/ui/overlays';
import { useAction } from '@/hooks/useAction';
import { copyText } from '@/services/clipboard';
import { composeEmail, composeText } from '@/services/composer';

interface Props {
  to: Pick<Supplier, 'phone' | 'email'>;
  subject: string;
  body: string;
  /** What Copy takes, where that is less than the body. */
  copied?: string;
}

/** Hands a message to the device's own composers, or copies it where there is none. */
export function SendButtons({ to, subject, body, copied = body }: Props): ReactElement {
  const copy = (text: string, message: string): Promise<void> =>
    copyText(text).then(() => showToast({ message }));
  const send = useAction(async (way: 'text' | 'email' | 'copy') => {
    if (way === 'copy') return copy(copied, 'Copied');
    const isOpen = await (way === 'text'
      ? composeText(to.phone, body)
      : composeEmail(to.email, subject, body));
    if (!isOpen)
      await copy(
        body,
        `This device cannot send ${way === 'text' ? 'texts' : 'email'}, so the message was copied.`,
      );
  });
  const prefersEmail = to.email !== '' && to.phone === '';
  return (
    <ButtonRow>
      <Button
        label="Copy"
        icon={Copy}
        look="outline"
        grow={1}
        style={TIGHT}
        onPress={() => send.run('copy')}
      />
      <Button
        label="Email"
        icon={Mail}
        look={prefersEmail ? 'primary' : 'outline'}
        grow={1}
        style={TIGHT}
        onPress={() => send.run('email')}
      />
      <Button
        label="Text"
        icon={MessageSquare}
        look={prefersEmail ? 'outline' : 'primary'}
        grow={1}
        style={TIGHT}
        onPress={() => send.run('text')}
      />
    </ButtonRow>
  );
}

// Three across on a 360 px screen.
const TIGHT = { paddingHorizontal: 8 };
