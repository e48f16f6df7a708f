import { useCalculator } from '@sugarhouse/client/calculators/useCalculator';
import { useNow } from '@sugarhouse/client/log/useNow';
import type { Calculator } from '@sugarhouse/core/calculators/declaration';
import { barometerInputs } from '@sugarhouse/core/calculators/sap/drawOff';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScreenFrame } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { TEXT_SCALE } from '@/services/textSize';
import { Advice } from './Advice';
import { BarometerCard } from './BarometerCard';
import { CitationCard } from './CitationCard';
import { FavoriteButton } from './FavoriteButton';
import { FormToolbar } from './FormToolbar';
import { GuideCard } from './GuideCard';
import { InputCards } from './InputCards';
import { RateOffer } from './RateOffer';
import { ResultCard } from './ResultCard';
import { ResultDetails, Working } from './ResultDetails';
import { useBarometer } from './useBarometer';

/** With less height than this, as over a keyboard, the advice leaves the pinned card to make room for fields. */
const ROOMY_HEIGHT = 400;

/** Any calculator, from its declaration. */
export function CalculatorView({ calculator }: { calculator: Calculator }): ReactElement {
  const { id, title, outputs, guide } = calculator;
  const now = useNow().getTime();
  const barometer = useBarometer(id === 'drawOff');
  const sensed =
    barometer.reading && barometerInputs(barometer.reading.hectopascals, now - barometer.reading.at);
  const state = useCalculator(calculator, sensed);
  const { result } = state;
  const [height, setHeight] = useState(Infinity);
  const isRoomy = height / TEXT_SCALE >= ROOMY_HEIGHT;

  return (
    <ScreenFrame title={title} actions={<FavoriteButton calculator={calculator} />} testID="calculator">
      <View style={styles.body} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        <ResultCard form={state} label={Object.values(outputs)[0]?.label ?? ''} withAdvice={isRoomy} />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <FormToolbar state={state} />
          {barometer.isAvailable && <BarometerCard {...barometer} isUsed={sensed !== undefined} now={now} />}
          <InputCards state={state} now={now} />
          {result && !isRoomy && <Advice result={result} />}
          {result && <ResultDetails result={result} />}
          {result && id === 'sapValue' && <RateOffer form={state} />}
          {result && <Working steps={result.working} />}
          {!result && <GuideCard {...guide} />}
          <CitationCard id={id} />
          {result && <GuideCard {...guide} />}
        </ScrollView>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.section,
  },
});
