import { useFavorites } from '@sugarhouse/client/calculators/useFavorites';
import { findCalculator, searchCalculators } from '@sugarhouse/core/calculators/catalog';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, useState, type ReactElement } from 'react';
import { FavoriteButton } from '@/components/calculators/FavoriteButton';
import { CALCULATOR_ICONS } from '@/components/calculators/icons';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { SearchField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { useNav } from '@/navigation/hooks';

// Both screens load as one chunk: as two, the twenty declarations that they share would load at launch.
export { CalculatorScreen } from './CalculatorScreen';

const GROUP_CARD = { gap: space.xs, paddingVertical: space.sm, paddingRight: space.xs };

export default function CalculatorsScreen(): ReactElement {
  const navigation = useNav();
  const [query, setQuery] = useState('');
  const [favorites] = useFavorites();
  const starred = query.trim() === '' ? favorites.flatMap((id) => findCalculator(id) ?? []) : [];
  const groups = [
    ...(starred.length > 0 ? [{ title: 'Favorites', calculators: starred }] : []),
    ...searchCalculators(query),
  ];

  return (
    <Screen title="Calculators" eyebrow="No account or signal needed" testID="calculators">
      <SearchField label="Search calculators" value={query} onChangeText={setQuery} />
      {groups.map(({ title, calculators }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          <Card style={GROUP_CARD} testID={title}>
            {calculators.map((calculator) => (
              <Row
                flat
                key={calculator.id}
                icon={CALCULATOR_ICONS[calculator.id]}
                title={calculator.title}
                subtitle={calculator.summary}
                action={<FavoriteButton calculator={calculator} />}
                onPress={() => navigation.navigate('Calculator', { id: calculator.id })}
              />
            ))}
          </Card>
        </Fragment>
      ))}
      {groups.length === 0 && (
        <EmptyState
          icon={SearchX}
          title="No calculator matches"
          message="Try one word, such as Brix, tank or vacuum."
        />
      )}
    </Screen>
  );
}
