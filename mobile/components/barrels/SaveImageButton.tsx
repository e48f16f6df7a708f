import type { LabelLayout } from '@sugarhouse/core/log/barrels/labelLayout';
import ImageDown from 'lucide-react-native/icons/image-down';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { saveFile } from '@/services/files';
import { captureLabel, captureWidth } from '@/services/labelImage';
import { LabelView } from './LabelView';

/** Draws a full-size copy out of sight, captures it once it is laid out, and saves or shares the PNG. */
export function SaveImageButton({ label }: { label: LabelLayout }): ReactElement {
  const [isDrawing, setDrawing] = useState(false);
  const fullSize = useRef<View>(null);
  const save = useAction(async () => {
    const png = await captureLabel(fullSize.current!).finally(() => setDrawing(false));
    await saveFile({ name: `${label.title}.png`, mimeType: 'image/png', content: png });
  });
  return (
    <>
      <Button
        label="Save image"
        look="outline"
        icon={ImageDown}
        grow={1}
        busy={isDrawing || save.isBusy}
        onPress={() => setDrawing(true)}
      />
      {isDrawing && (
        <View aria-hidden style={styles.outOfSight} onLayout={() => save.run()}>
          <LabelView ref={fullSize} label={label} width={captureWidth()} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ outOfSight: { position: 'absolute', bottom: 0, left: -5000 } });
