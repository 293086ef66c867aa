import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../state/account/account';
import { useDevicePlace } from '../state/location';
import { useActivePlace, usePlaces } from '../state/places';
import { useTheme } from '../state/theme';
import { useFrameInsets } from './frameInsets';
import { Header } from './Header';
import { Heading, type HeadingProps } from './Heading';
import { Notice } from './Notice';
import { PlaceSwipe } from './places/PlaceSwipe';
import { ScrollColumn } from './ScrollColumn';
import { EmptyState, LoadingState, QueryState } from './States';

/** A tab's first row. Without a title it names the place; with one, the place goes below it. */
export function ScreenTitle({ title, subtitle, action }: Partial<HeadingProps>) {
  const place = useActivePlace();
  const { data: account, isError: checkFailed } = useAccount();
  return (
    <View className="gap-3.5">
      <Heading
        title={title ?? place?.name ?? 'Skyweft'}
        subtitle={subtitle ?? (title && place?.name)}
        action={action}
      />
      {account?.entitlement === 'unconfirmed' && checkFailed && (
        <Notice icon="cloud-offline" title="Reconnect to confirm your plan">
          Skyweft has been offline for more than a day. Your saved forecast stays here meanwhile.
        </Notice>
      )}
    </View>
  );
}

function NoPlace() {
  const locating = useDevicePlace().isFetching;
  return (
    <QueryState query={usePlaces()} loading="Loading your places…">
      {() =>
        locating ? (
          <LoadingState message="Finding where you are…" />
        ) : (
          <EmptyState
            icon="location"
            title="Choose a place"
            message="Search for a town or a ZIP code to see its weather."
            action={{ label: 'Add a place', onPress: () => router.push('/switch-place?search=1') }}
          />
        )
      }
    </QueryState>
  );
}

/** Lets cards fade out behind the tab bar, instead of showing in scraps around it. */
export function FootFade() {
  const { page } = useTheme().colors;
  const height = useFrameInsets().bottom;
  return (
    <LinearGradient
      colors={[`${page}00`, `${page}F2`]}
      locations={[0, 0.8]}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height, pointerEvents: 'none' }}
    />
  );
}

interface Props extends Partial<HeadingProps> {
  onRefresh?(): Promise<unknown>;
  /** Lets a sideways drag change the place. */
  swipe?: boolean;
  /** False hands the whole screen to the content, which brings its own title and insets. */
  scroll?: boolean;
  /** False for a screen that works without any place. */
  needsPlace?: boolean;
  children: ReactNode;
}

/** What surrounds every tab: the header, and a column of cards that scrolls under both bars. */
export function ScreenFrame(props: Props) {
  const { onRefresh, swipe, scroll = true, needsPlace = true, children, ...heading } = props;
  const { top, bottom } = useFrameInsets();
  const place = useActivePlace();
  const placeless = needsPlace && !place;
  const content =
    scroll || placeless ? (
      <ScrollColumn top={top} bottom={bottom} onRefresh={onRefresh}>
        <ScreenTitle {...heading} />
        {placeless ? <NoPlace /> : children}
      </ScrollColumn>
    ) : (
      children
    );
  return (
    <View className="flex-1 bg-page">
      <Header />
      {swipe && place ? <PlaceSwipe>{content}</PlaceSwipe> : content}
      {scroll && <FootFade />}
    </View>
  );
}
