import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setActivePlace, ShownPlaceContext, useActivePlace, usePlaces } from '../../state/places';
import { useFormat } from '../../state/preferences';
import { useNow } from '../../state/useNow';
import { Button } from '../Button';
import { Group, TickRow } from '../Group';
import { goBack } from '../navigation';
import { ScrollColumn } from '../ScrollColumn';
import { PlaceGlance } from './PlaceGlance';
import { PlaceSearch } from './PlaceSearch';

/** What the header's capsule opens: search, above the list of saved places. */
export function PlaceSwitcher({ searching }: { searching: boolean }) {
  const safe = useSafeAreaInsets();
  const { data: places = [] } = usePlaces();
  const active = useActivePlace();
  const { times } = useFormat();
  const now = useNow();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <ScrollColumn top={safe.top - 5} bottom={safe.bottom}>
        <PlaceSearch
          autoFocus={searching}
          onChosen={goBack}
          action={<Button kind="link" label="Cancel" onPress={goBack} />}
        />
        {places.length > 0 && (
          <Group title="Your places">
            {places.map((place) => {
              const clock = times.weekdayClock({ instant: now, offsetMin: place.utcOffsetMin });
              return (
                <TickRow
                  key={place.id}
                  icon={place.isCurrent ? 'navigate' : 'location'}
                  label={place.name}
                  hint={place.isCurrent ? `Your location · ${clock}` : clock}
                  checked={place.id === active?.id}
                  onPress={() => {
                    setActivePlace(place.id);
                    goBack();
                  }}
                >
                  <ShownPlaceContext value={place}>
                    <PlaceGlance />
                  </ShownPlaceContext>
                </TickRow>
              );
            })}
          </Group>
        )}
      </ScrollColumn>
    </KeyboardAvoidingView>
  );
}
