import { useOutboxChange } from '@sugarhouse/client/feedback/hooks';
import { useIsOnline, usePreference, useRuntime, useSession } from '@sugarhouse/client/state/hooks';
import { GUEST } from '@sugarhouse/client/store/recordStore';
import { feedbackText } from '@sugarhouse/core/feedback/feedback';
import Constants from 'expo-constants';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { FeedbackHistory } from '@/components/feedback/FeedbackHistory';
import { ScreenshotField, type Screenshot } from '@/components/feedback/ScreenshotField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showToast } from '@/components/ui/overlays';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';

const APP = `${Constants.expoConfig?.version} ${Platform.OS}`;

export default function FeedbackScreen(): ReactElement {
  const { newId } = useRuntime();
  const session = useSession();
  const isOnline = useIsOnline();
  const change = useOutboxChange();
  // Kept on the device, since taking the screenshot means leaving this screen.
  const [text, setText] = usePreference(`feedback/${session?.accountId ?? GUEST}/draft`, '');
  const [screenshot, setScreenshot] = useState<Screenshot | null>(null);
  const [hasTried, setTried] = useState(false);
  const problem = feedbackText.safeParse(text).error?.issues[0]?.message;

  const send = useAction(async () => {
    setTried(true);
    if (problem) return;
    const written = { id: newId(), text: text.trim(), createdAt: Date.now(), app: APP };
    await change((outbox) => outbox.add(written, screenshot?.base64)).catch((cause) => {
      throw new Error('This device could not store the message. Free some space and try again.', { cause });
    });
    setTried(false);
    setText('');
    setScreenshot(null);
    Keyboard.dismiss();
    showToast({ message: isOnline ? 'Thank you' : 'Saved. It will be sent when you have signal.' });
  });

  return (
    <Screen
      title="Feedback"
      footer={<Button label="Send" icon={Send} onPress={() => send.run()} busy={send.isBusy} />}
    >
      <Card form>
        <TextField
          label="What should change?"
          placeholder="A wish, a fault, or a figure that looks wrong"
          multiline
          numberOfLines={5}
          value={text}
          onChangeText={setText}
          error={hasTried || text.trim() ? problem : undefined}
        />
        <ScreenshotField value={screenshot} onChange={setScreenshot} />
        <Text variant="caption">
          {session
            ? `It goes to whoever runs your Sugarhouse server, with the app’s version and ${session.email} for a reply.`
            : 'It goes to whoever runs your Sugarhouse server, with the app’s version. For a reply, say how to reach you.'}
        </Text>
      </Card>
      <FeedbackHistory />
    </Screen>
  );
}
