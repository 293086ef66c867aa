import { Pressable, View } from 'react-native';
import type { Place } from '../../core/api/places';
import { RADAR_RANGE_KM } from '../../core/radar/beam';
import { useFormat } from '../../state/preferences';
import type { Slice } from '../../state/radar/picture';
import { windowsFor } from '../../state/radar/windows';
import { IconButton } from '../Button';
import { TownLabels } from '../map/ground/TownLabels';
import { MapCanvas } from '../map/MapCanvas';
import { NoticePill } from '../map/MapNotice';
import { PositionDot } from '../map/PositionDot';
import { Text } from '../Text';
import { RadarEchoes } from './RadarEchoes';
import { useTimelapse } from './useTimelapse';

const SPAN_KM = 240;
/** Nearest to what reaches the ground, and far lighter than a volume. */
const LOWEST_TILT: Slice = { kind: 'tilt', tiltDeg: 0.5, moment: 'reflectivity' };
const WINDOWS = windowsFor({
  eastKm: 0,
  northKm: 0,
  spanKm: 2 * RADAR_RANGE_KM,
  isVolume: false,
  isPlaying: true,
});

interface Props {
  place: Place;
  onOpen(): void;
}

function Preview({ place, onOpen }: Props) {
  const { times } = useFormat();
  const { picture, notice, isPlaying, setPlaying } = useTimelapse({
    radar: place,
    product: 'filtered',
    slice: LOWEST_TILT,
    windowsAround: () => WINDOWS,
    playsOnce: true,
  });
  return (
    <>
      <RadarEchoes picture={picture} />
      <TownLabels />
      <PositionDot place={place} />
      <Pressable
        role="button"
        aria-label="Open the radar map"
        onPress={onOpen}
        className="absolute inset-0 active:bg-line"
      />
      {picture && (
        <View
          pointerEvents="none"
          className="absolute right-2.5 top-2.5 rounded-full bg-floating px-2.5 py-1"
        >
          <Text role="timer" variant="control" tone="strong">
            {times.clock({
              instant: Date.parse(picture.frame.scanTime),
              offsetMin: place.utcOffsetMin,
            })}
          </Text>
        </View>
      )}
      <View
        pointerEvents="box-none"
        className="absolute inset-x-2.5 bottom-2.5 flex-row items-end gap-2"
      >
        {(picture || isPlaying) && (
          <IconButton
            kind="floating"
            filled
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause the radar' : 'Play the last two hours'}
            onPress={() => setPlaying(!isPlaying)}
          />
        )}
        <View className="shrink">{notice && <NoticePill {...notice} />}</View>
      </View>
    </>
  );
}

export const PreviewMap = (props: Props) => (
  <MapCanvas aim={{ center: props.place, spanKm: SPAN_KM }}>
    <Preview {...props} />
  </MapCanvas>
);
