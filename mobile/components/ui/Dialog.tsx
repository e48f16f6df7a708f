import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import type { OpenQuestion } from './overlays';
import { Text } from './Text';

export function Dialog({ question }: { question: OpenQuestion }): ReactElement {
  const { title, message, icon, choices, cancelLabel = 'Cancel', answer } = question;
  const isDangerous = choices.some(({ look }) => look === 'danger');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(null)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centered}>
        <View style={styles.dialog}>
          <View style={styles.words}>
            {icon && <IconTile icon={icon} tone={isDangerous ? 'danger' : 'primary'} size={64} />}
            <Text variant="heading" center style={styles.wide}>
              {title}
            </Text>
            {message ? (
              <Text color={colors.muted} center style={styles.wide}>
                {message}
              </Text>
            ) : null}
          </View>
          {choices.map(({ label, value, look }) => (
            <Button key={label} label={label} look={look} onPress={() => answer(value)} />
          ))}
          {cancelLabel !== null && <Button label={cancelLabel} look="quiet" onPress={() => answer(null)} />}
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.gutter },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: 10,
    padding: 24,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  // Without it, a browser lets one long word run off both sides.
  wide: { alignSelf: 'stretch' },
  words: { alignItems: 'center', gap: space.md, paddingBottom: space.sm },
});
