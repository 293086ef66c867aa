import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '../core/numbers';
import { useActivePlace, usePlaces } from '../state/places';
import { HEADER_HEIGHT } from '../theme/metrics';
import { IconButton } from './Button';
import { Glass } from './Glass';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_DOTS = 7;

function PlaceDots() {
  const { data: places = [] } = usePlaces();
  const active = useActivePlace();
  const index = places.findIndex((place) => place.id === active?.id);
  const first = clamp(index - Math.floor(MAX_DOTS / 2), 0, Math.max(0, places.length - MAX_DOTS));
  if (places.length < 2) {
    return (
      <Text variant="control" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        Places
      </Text>
    );
  }
  return places.slice(first, first + MAX_DOTS).map(({ id, isCurrent }) => {
    const chosen = id === active?.id;
    return isCurrent ? (
      <Icon key={id} name="navigate" size={14} tone={chosen ? 'strong' : 'outline'} filled />
    ) : (
      <View
        key={id}
        className={`rounded-full ${chosen ? 'h-2 w-2 bg-strong' : 'h-1.5 w-1.5 bg-outline'}`}
      />
    );
  });
}

/** The glass bar at the top of a tab: Accuracy, search and places, Settings. */
export function Header() {
  return (
    <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: useSafeAreaInsets().top }}>
      <Glass />
      <View
        className="column flex-row items-center justify-between gap-2 px-4"
        style={{ height: HEADER_HEIGHT }}
      >
        <IconButton icon="ribbon" label="Open accuracy" onPress={() => router.push('/accuracy')} />
        <View className="h-11 flex-row items-center rounded-full border border-divider bg-well pl-1">
          <IconButton
            kind="plain"
            icon="search"
            label="Find a place"
            onPress={() => router.push('/switch-place?search=1')}
          />
          <View className="h-5 w-px bg-divider" />
          <Pressable
            role="button"
            aria-label="Switch places"
            onPress={() => router.push('/switch-place')}
            className="h-11 flex-row items-center justify-center gap-2 px-[15px] active:opacity-60"
          >
            <PlaceDots />
          </Pressable>
        </View>
        <IconButton
          icon="settings"
          label="Open settings"
          onPress={() => router.push('/settings')}
        />
      </View>
    </View>
  );
}
