import { View } from 'react-native';
import { distanceKm } from '../../core/geo';
import { useFormat } from '../../state/preferences';
import { useRadarProduct } from '../../state/radar/product';
import { Button } from '../Button';
import { PlaybackPanel } from '../map/PlaybackPanel';
import { Segments } from '../Segments';
import { Text } from '../Text';
import { HeightControl, TiltControl } from './SliceControls';
import { MODES, type Tools } from './tools';
import type { Timelapse } from './useTimelapse';

const PRODUCTS = [
  { value: 'filtered', label: 'Filtered' },
  { value: 'raw', label: 'Raw' },
] as const;

interface Props {
  timelapse: Timelapse;
  /** Of the place, whose clock the times follow. */
  offsetMin: number;
  tools: Tools;
  onTools(change: Partial<Tools>): void;
}

export function RadarPanel({ timelapse, offsetMin, tools, onTools }: Props) {
  const { loop, slots, index, picture } = timelapse;
  const { times, units } = useFormat();
  const { product } = useRadarProduct();
  const clock = (time?: string) =>
    times.clock(time ? { instant: Date.parse(time), offsetMin } : null);
  if (!loop?.site) return null;
  return (
    <PlaybackPanel
      label="Radar time"
      count={slots.some(({ frame }) => frame) ? slots.length : 0}
      index={index}
      onIndex={timelapse.scrubTo}
      isPlaying={timelapse.isPlaying}
      onPlaying={timelapse.setPlaying}
      isLoading={timelapse.isLoading}
      times={{
        start: clock(slots[0]?.time),
        current: clock(picture?.frame.scanTime ?? slots[index]?.time),
        end: clock(slots.at(-1)?.time),
      }}
      ticks={slots.flatMap(({ frame }, i) => (frame ? [] : i))}
    >
      <Segments
        label="Radar view"
        options={MODES}
        value={tools.mode}
        onChange={(mode) => onTools({ mode })}
      />
      {tools.mode === 'height' && (
        <HeightControl heightKm={tools.heightKm} onChange={(heightKm) => onTools({ heightKm })} />
      )}
      {tools.mode === 'tilt' && (
        <TiltControl
          tiltsDeg={loop.tiltsDeg}
          tiltDeg={tools.tiltDeg}
          moment={tools.moment}
          onChange={onTools}
        />
      )}
      {tools.mode === 'section' && tools.section && (
        <View className="-my-1.5 flex-row items-center justify-between px-1.5">
          <Text variant="control">
            A cut of {units.text('distance', distanceKm(tools.section.from, tools.section.to))}
          </Text>
          <Button
            kind="link"
            icon="pencil"
            label="Draw again"
            onPress={() => onTools({ section: null })}
          />
        </View>
      )}
      <View className="flex-row items-center gap-2 pl-1.5">
        <View className="flex-1">
          <Text variant="control" tone="strong" numberOfLines={1}>
            {loop.site.name}
          </Text>
          <Text variant="tiny">NOAA radar {loop.site.id}</Text>
        </View>
        <Segments
          label="Radar product"
          options={PRODUCTS}
          value={product}
          onChange={(value) => useRadarProduct.setState({ product: value })}
        />
      </View>
    </PlaybackPanel>
  );
}
