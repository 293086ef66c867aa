import { router } from 'expo-router';
import { lazy, Suspense, useRef } from 'react';
import { View } from 'react-native';
import { useActivePlace } from '../../state/places';
import { Card, CardTitle } from '../Card';
import type { PreviewMap as Preview } from './PreviewMap';
import { useHasBeenSeen } from './useHasBeenSeen';

// The 3D library starts up only when the card is scrolled to. It stays in the one bundle, since a
// browser that has gone offline could not fetch it as a chunk.
const PreviewMap = lazy(async () => ({
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  default: require('./PreviewMap').PreviewMap as typeof Preview,
}));

const openRadar = () => router.navigate('/radar');

export function RadarCard() {
  const place = useActivePlace();
  const frame = useRef<View>(null);
  const isSeen = useHasBeenSeen(frame);
  return (
    <Card className="gap-3">
      <CardTitle title="Radar" icon="radio" link={{ label: 'See in 3D', onPress: openRadar }} />
      <View
        ref={frame}
        collapsable={false}
        className="aspect-square overflow-hidden rounded-map bg-well"
      >
        <Suspense>
          {isSeen && place && (
            <PreviewMap key={`${place.lat},${place.lon}`} place={place} onOpen={openRadar} />
          )}
        </Suspense>
      </View>
    </Card>
  );
}
