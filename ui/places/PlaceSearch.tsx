import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { searchPlaces, type PlaceMatch } from '../../core/api/places';
import { distanceKm } from '../../core/geo';
import { setActivePlace, useAddPlace, usePlaces } from '../../state/places';
import { useTheme } from '../../state/theme';
import { useDebounced } from '../../state/useDebounced';
import { useEndpoint } from '../../state/useEndpoint';
import { Group, Row } from '../Group';
import { Icon } from '../Icon';
import { QueryState } from '../States';

const TYPING_PAUSE_MS = 150;
/** Saved coordinates are rounded, so a saved town lies up to this far from its match. */
const SAME_PLACE_KM = 0.8;

interface Props {
  autoFocus?: boolean;
  /** Shown beside the input. */
  action?: ReactNode;
  /** Called once the chosen place is saved and active. */
  onChosen?(): void;
}

export function PlaceSearch({ autoFocus, action, onChosen }: Props) {
  const { colors } = useTheme();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const matches = useEndpoint(searchPlaces, q ? { query: { q } } : null, {
    placeholderData: keepPreviousData,
  });
  const { data: places } = usePlaces();
  const addPlace = useAddPlace();

  const savedAs = (match: PlaceMatch) =>
    places?.find((place) => !place.isCurrent && distanceKm(place, match) < SAME_PLACE_KM);

  function finish() {
    setTyped('');
    onChosen?.();
  }

  function choose(match: PlaceMatch) {
    const { name, lat, lon } = match;
    const saved = savedAs(match);
    if (!saved) return addPlace.mutate({ body: { name, lat, lon } }, { onSuccess: finish });
    setActivePlace(saved.id);
    finish();
  }

  return (
    <View className="gap-3.5">
      <View className="flex-row items-center gap-2">
        <View className="min-h-11 flex-1 flex-row items-center gap-2 rounded-full border-[1.5px] border-outline bg-card px-3.5">
          <Icon name="search" size={18} />
          <TextInput
            maxFontSizeMultiplier={1.5}
            aria-label="Search for a place"
            placeholder="Town or ZIP code"
            placeholderTextColor={colors.quiet}
            value={typed}
            onChangeText={setTyped}
            autoFocus={autoFocus}
            autoCorrect={false}
            maxLength={100}
            returnKeyType="search"
            className="min-w-0 flex-1 py-2.5 font-normal text-[16px] text-strong web:outline-none"
          />
          {(matches.isFetching || addPlace.isPending) && (
            <ActivityIndicator aria-label="Searching" color={colors.control} />
          )}
        </View>
        {action}
      </View>
      {q && typed ? (
        <QueryState
          query={matches}
          loading="Searching…"
          empty={{ title: 'No place by that name', message: 'Try a larger town nearby.' }}
        >
          {(found) => (
            <Group>
              {found.map((match) => (
                <Row
                  key={`${match.name} ${match.lat} ${match.lon}`}
                  label={match.name}
                  hint={match.region}
                  chevron={false}
                  disabled={addPlace.isPending}
                  onPress={() => choose(match)}
                >
                  <Icon name={savedAs(match) ? 'checkmark' : 'add'} tone="link" />
                </Row>
              ))}
            </Group>
          )}
        </QueryState>
      ) : null}
    </View>
  );
}
