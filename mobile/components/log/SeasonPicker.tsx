import { useSeasonYears } from '@sugarhouse/client/log/useSeasonYears';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OptionList } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cardShadow, colors, space, TOUCH_TARGET } from '@/constants/theme';

/** Chooses the season that the log, barrels and stats all show. It fits among a header's actions. */
export function SeasonPicker(): ReactElement {
  const { year, chooseYear } = useSeason();
  const years = useSeasonYears();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={`Season: ${year}`} onPress={() => setOpen(true)} style={styles.pill}>
        <Text variant="strong" maxFontSizeMultiplier={1.4}>
          {year}
        </Text>
        <ChevronDown size={18} color={colors.muted} />
      </Touchable>
      {isOpen && (
        <Sheet title="Season" onClose={() => setOpen(false)}>
          <OptionList
            options={years.map((value) => ({ value, label: `${value} season` }))}
            value={year}
            onChange={(chosen) => {
              setOpen(false);
              chooseYear(chosen);
            }}
          />
          <Text variant="caption">
            A record’s date sets its season. October to December count towards the next spring.
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.card,
    ...cardShadow,
  },
});
