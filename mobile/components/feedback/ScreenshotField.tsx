import { findScreenshotProblem } from '@sugarhouse/client/feedback/screenshot';
import { launchImageLibraryAsync } from 'expo-image-picker';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { colors, radii, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';

export interface Screenshot {
  uri: string;
  base64: string;
}

interface Props {
  value: Screenshot | null;
  onChange: (screenshot: Screenshot | null) => void;
}

// The system's picker needs no permission. Below full quality, both phones give their base64 as a JPEG, even of a HEIC.
const PICKER = { base64: true, quality: 0.8 };

export function ScreenshotField({ value, onChange }: Props): ReactElement {
  const [error, setError] = useState<string>();
  const pick = useAction(async () => {
    const asset = (await launchImageLibraryAsync(PICKER)).assets?.[0];
    if (!asset) return;
    const base64 = asset.base64 ?? '';
    const problem = findScreenshotProblem(base64);
    setError(problem);
    if (!problem) onChange({ uri: asset.uri, base64 });
  });

  return (
    <Field label="Screenshot (optional)" error={error}>
      {value ? (
        <View style={styles.chosen}>
          <Picture
            source={value.uri}
            contentFit="contain"
            accessibilityLabel="Your screenshot"
            style={styles.picture}
          />
          <View style={styles.words}>
            <Text variant="strong">Attached</Text>
            <Text variant="caption">Only the picture is kept, not where or when it was taken.</Text>
          </View>
          <IconButton icon={X} label="Remove screenshot" look="quiet" onPress={() => onChange(null)} />
        </View>
      ) : (
        <Button
          label="Add a screenshot"
          icon={ImagePlus}
          look="outline"
          onPress={() => pick.run()}
          busy={pick.isBusy}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chosen: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: {
    width: 64,
    height: 112,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  words: { flex: 1, gap: 2 },
});
