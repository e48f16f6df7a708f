import { usePlaceSearch, type Place } from '@sugarhouse/client/maps/usePlaceSearch';
import { PLACES_CREDIT } from '@sugarhouse/core/maps/places/regions';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { SearchField } from '@/components/ui/Fields';

const NO_MATCH = 'No town by that name. Try a larger one nearby, or coordinates such as 44.53, -72.92.';

export function PlaceSearch({ onPick }: { onPick: (place: Place) => void }): ReactElement {
  const [typed, setTyped] = useState('');
  const { places, error, retry } = usePlaceSearch(typed);
  function pick(place?: Place): void {
    if (!place) return;
    onPick(place);
    setTyped('');
  }
  const results = (
    <div aria-live="polite" className="max-h-80 overflow-y-auto py-1">
      {places?.map((place) => (
        <button
          key={`${place.name} ${place.position}`}
          type="button"
          onClick={() => pick(place)}
          className="block min-h-12 w-full px-4 text-left -outline-offset-2 hover:bg-tint"
        >
          <strong>{place.name}</strong> <span className="text-muted">{place.region}</span>
        </button>
      ))}
      <p className="px-4 py-2 text-xs text-muted">
        {!places ? 'Searching…' : places.length > 0 ? PLACES_CREDIT : NO_MATCH}
      </p>
    </div>
  );
  return (
    <div role="search" className="w-full max-w-80 rounded-chip bg-card shadow-md">
      <SearchField
        label="Town or coordinates"
        value={typed}
        onChange={setTyped}
        onKeyDown={({ key }) => key === 'Enter' && pick(places?.[0])}
      />
      {typed.trim().length > 1 &&
        (error ? (
          <Banner
            tone="danger"
            message="The list of towns did not load."
            action={{ label: 'Retry', onClick: retry }}
          />
        ) : (
          results
        ))}
    </div>
  );
}
