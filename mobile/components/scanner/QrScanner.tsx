import { useIsFocused } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { lazy, Suspense, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { showError } from '@/components/ui/overlays';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { colors, radii, space } from '@/constants/theme';
import { tapFeedback } from '@/services/haptics';
import type { CameraState } from './CameraPreview';

const CameraPreview = lazy(() => import('./CameraPreview'));

interface Props {
  /**
   * Called for every reading, so a code held in view repeats, and a cycling code can be collected.
   * A browser reads about three times a second. Scanning goes on until the screen is left.
   */
  onText: (text: string, source: 'camera' | 'typed') => void;
  /** What to point the camera at. */
  hint: string;
  /** Names the field that stands in for the camera. */
  typedLabel: string;
  placeholder?: string;
  /** Between the camera and the field: a message, or progress. */
  children?: ReactNode;
}

/** A viewfinder, and typed or pasted entry beside it. Put it in a `Screen`. */
export function QrScanner({ onText, hint, typedLabel, placeholder, children }: Props): ReactElement {
  const isFocused = useIsFocused();
  const [camera, setCamera] = useState<CameraState>('starting');
  const [isTorchOn, setTorchOn] = useState(false);
  const [typed, setTyped] = useState('');
  const lastScanned = useRef<string>(undefined);
  const hasNoCamera = camera === 'refused' || camera === 'failed';

  function scanned(text: string): void {
    if (text !== lastScanned.current) tapFeedback();
    lastScanned.current = text;
    onText(text, 'camera');
  }
  const submit = (): void => void (typed.trim() !== '' && onText(typed.trim(), 'typed'));

  return (
    <>
      {hasNoCamera && <NoCamera wasRefused={camera === 'refused'} />}
      {/* Hidden, not removed, so that it notices when the camera is allowed after all. */}
      <View style={[styles.viewfinder, hasNoCamera && styles.hidden]} testID="viewfinder">
        <Suspense>
          {isFocused && <CameraPreview isTorchOn={isTorchOn} onText={scanned} onState={setCamera} />}
        </Suspense>
        <View style={styles.target} />
        <Text variant="label" center color={colors.onPrimary} style={styles.hint}>
          {camera === 'on' ? hint : 'Starting the camera…'}
        </Text>
        {camera === 'on' && (
          <View style={styles.torch}>
            <IconButton
              icon={isTorchOn ? FlashlightOff : Flashlight}
              label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
              onPress={() => setTorchOn(!isTorchOn)}
            />
          </View>
        )}
      </View>
      {children}
      <Card>
        <TextField
          label={typedLabel}
          placeholder={placeholder}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
        />
        <ButtonRow>
          <Button
            label="Paste"
            look="outline"
            icon={ClipboardPaste}
            grow={1}
            onPress={() => getStringAsync().then(setTyped, showError)}
          />
          <Button label="Open" grow={2} disabled={typed.trim() === ''} onPress={submit} />
        </ButtonRow>
      </Card>
    </>
  );
}

function NoCamera({ wasRefused }: { wasRefused: boolean }): ReactElement {
  const hasSettings = wasRefused && Platform.OS !== 'web';
  return (
    <EmptyState
      icon={CameraOff}
      tone="neutral"
      title={wasRefused ? 'No access to a camera' : 'The camera did not start'}
      message={`Type or paste the code below${wasRefused ? ', or allow the camera to scan it' : ''}.`}
    >
      {hasSettings && (
        <Button
          label="Open Settings"
          look="outline"
          onPress={() => Linking.openSettings().catch(showError)}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.overlay,
  },
  hidden: { display: 'none' },
  target: {
    width: '62%',
    aspectRatio: 1,
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  hint: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: space.md,
    backgroundColor: colors.overlay,
  },
  torch: { position: 'absolute', top: space.md, right: space.md },
});
