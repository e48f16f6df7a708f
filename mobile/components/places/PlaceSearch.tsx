import { usePlaceSearch, type Place } from '@sugarhouse/client/maps/usePlaceSearch';
import { PLACES_CREDIT } from '@sugarhouse/core/maps/places/regions';
import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SearchField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';

export type { Place };

const NO_MATCH = 'No town by that name. Try a larger one nearby, or coordinates such as 44.53, -72.92.';

/** A search box with its results beneath. It needs no signal. */
export function PlaceSearch({
  onPick,
  autoFocus,
}: {
  onPick: (place: Place) => void;
  autoFocus?: boolean;
}): ReactElement {
  const [typed, setTyped] = useState('');
  const { places, error, retry } = usePlaceSearch(typed);

  function pick(place: Place | undefined): void {
    if (!place) return;
    Keyboard.dismiss();
    setTyped('');
    onPick(place);
  }

  return (
    <View style={{ gap: space.sm }}>
      <SearchField
        label="Town or coordinates"
        value={typed}
        onChangeText={setTyped}
        autoFocus={autoFocus}
        onSubmitEditing={() => pick(places?.[0])}
      />
      {error && typed !== '' && (
        <Banner
          tone="danger"
          message="The list of towns did not load."
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {!error && typed.trim().length > 1 && (
        <Card aria-live="polite" style={{ gap: 0, paddingVertical: space.sm }}>
          {places?.map((place) => (
            <Row
              flat
              key={`${place.name} ${place.position}`}
              icon={place.kind === 'town' ? MapPin : Crosshair}
              title={place.name}
              subtitle={place.region}
              onPress={() => pick(place)}
            />
          ))}
          <Text variant="caption" style={{ paddingVertical: space.sm }}>
            {!places ? 'Searching…' : places.length > 0 ? PLACES_CREDIT : NO_MATCH}
          </Text>
        </Card>
      )}
    </View>
  );
}
