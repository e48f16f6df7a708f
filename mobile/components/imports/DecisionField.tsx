import type { Answering } from '@sugarhouse/client/imports/useImportFlow';
import type { Decision } from '@sugarhouse/core/imports/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PickerField } from '@/components/ui/PickerField';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, space, TOUCH_TARGET } from '@/constants/theme';

interface Props {
  decision: Decision;
  answering: Answering;
}

const MOST_LAID_OUT = 3;

export function DecisionField({ decision, answering }: Props): ReactElement {
  const { label, detail, options, error } = decision;
  const value = answering.answerTo(decision);
  const onChange = (answer: string): void => answering.answer(decision, answer);
  if (options.length > 0)
    return <PickerField label={label} hint={detail} options={options} value={value} onChange={onChange} />;
  return (
    <TextField
      label={label}
      hint={detail}
      error={error}
      inputMode="decimal"
      maxLength={24}
      placeholder={decision.answer ?? undefined}
      value={value ?? ''}
      onChangeText={onChange}
    />
  );
}

/** A few answers are laid out, so that one tap gives one. */
export function QuestionField({ decision, answering }: Props): ReactElement {
  const { label, detail, options } = decision;
  if (options.length === 0 || options.length > MOST_LAID_OUT)
    return <DecisionField decision={decision} answering={answering} />;
  return (
    <View role="radiogroup" aria-label={label} style={styles.question}>
      <View>
        <Text variant="strong">{label}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {options.map((option) => {
        const isChosen = option.value === answering.answerTo(decision);
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => answering.answer(decision, option.value)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <View style={[styles.dot, isChosen && styles.chosenDot]} />
            <Text style={styles.words}>{option.label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.sm },
  option: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
  dot: { width: 20, height: 20, borderRadius: 10, borderWidth: 2, borderColor: colors.inputBorder },
  chosenDot: { borderWidth: 6, borderColor: colors.primary },
  words: { flex: 1 },
});
