import { findCalculator } from '@sugarhouse/core/calculators/catalog';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { CalculatorView } from '@/components/calculators/CalculatorView';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useNav, useParams } from '@/navigation/hooks';

export function CalculatorScreen(): ReactElement {
  const navigation = useNav();
  const calculator = findCalculator(useParams<'Calculator'>().id);
  if (calculator) return <CalculatorView key={calculator.id} calculator={calculator} />;
  return (
    <Screen title="Calculator">
      <EmptyState icon={SearchX} title="There is no such calculator" message="The link may be mistyped.">
        <Button
          label="See all calculators"
          onPress={() => navigation.popTo('Tabs', { screen: 'Calculators' })}
        />
      </EmptyState>
    </Screen>
  );
}
