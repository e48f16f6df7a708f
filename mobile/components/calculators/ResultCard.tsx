import type { Form } from '@sugarhouse/core/calculators/form';
import type { Figure } from '@sugarhouse/core/calculators/run';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radii, space } from '@/constants/theme';
import { Advice } from './Advice';

/** Longer figures step down a size, so that two still share the line. */
const LONG_FIGURE = 11;

function promptFor({ missing, fields }: Form): string {
  const wrong = fields.find(({ error }) => error);
  return wrong ? `Check “${wrong.field.label}” below.` : `“${missing[0]}” is needed below.`;
}

function Shown({
  figure,
  isHeadline,
  isGood,
}: {
  figure: Figure;
  isHeadline?: boolean;
  isGood?: boolean;
}): ReactElement {
  return (
    <View accessible style={isHeadline ? styles.headline : styles.beside}>
      <Text
        variant="label"
        color={colors.onPrimaryMuted}
        maxFontSizeMultiplier={1.4}
        style={!isHeadline && styles.right}
      >
        {figure.label}
      </Text>
      <Text
        variant={isHeadline ? 'heroFigure' : 'figure'}
        color={isGood ? colors.accent : colors.onPrimary}
        maxFontSizeMultiplier={1.2}
        style={isHeadline ? figure.text.length > LONG_FIGURE && styles.long : styles.right}
      >
        {figure.text}
      </Text>
    </View>
  );
}

interface Props {
  form: Form;
  /** Names the figure while there is none. */
  label: string;
  withAdvice: boolean;
}

/** Pinned above the fields, and about as tall with a result as without, so that they do not move under a thumb. */
export function ResultCard({ form, label, withAdvice }: Props): ReactElement {
  const { result } = form;
  return (
    <View aria-live="polite" style={styles.card} testID="result">
      <View style={styles.figures}>
        <Shown isHeadline figure={result?.headline ?? { name: '', label, text: '–' }} />
        {result?.beside && <Shown figure={result.beside} isGood={result.tone === 'good'} />}
      </View>
      {withAdvice && (
        <View style={styles.advice}>
          {result && result.tone !== 'good' ? (
            <Advice result={result} />
          ) : (
            <Text
              testID={result && 'advice'}
              color={result ? colors.onPrimary : colors.onPrimaryMuted}
              style={styles.sentence}
            >
              {result?.advice ?? promptFor(form)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    padding: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  figures: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
  },
  headline: { flexShrink: 1 },
  long: { fontSize: 32 },
  beside: { alignItems: 'flex-end', maxWidth: '45%', paddingBottom: space.xs },
  right: { textAlign: 'right' },
  advice: { minHeight: 56, justifyContent: 'center' },
  sentence: {
    marginHorizontal: space.sm,
    paddingTop: space.sm,
    paddingBottom: 5,
    flexGrow: 1,
    borderTopWidth: 1,
    borderTopColor: 'rgba(255, 255, 255, 0.18)',
  },
});
