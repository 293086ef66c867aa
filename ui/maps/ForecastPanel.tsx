import { View } from 'react-native';
import { MAP_MODELS, type MapModel, type MapRun } from '../../core/api/maps';
import { useFormat } from '../../state/preferences';
import { PlaybackPanel } from '../map/PlaybackPanel';
import { Segments } from '../Segments';
import { Text } from '../Text';
import { periodOf, type FieldLayer } from './fieldLayers';
import type { ForecastHours } from './useForecastHours';
import type { Frame } from './values';

const MODEL_OPTIONS = MAP_MODELS.map((model) => ({ value: model, label: model }));

interface Props {
  run: MapRun;
  /** Left out when only the wind shows. */
  layer: FieldLayer | undefined;
  timeline: ForecastHours;
  /** The picture that stays up because the chosen hour failed to load. */
  heldFrame: Frame | null;
  isLoading: boolean;
  onModel(model: MapModel): void;
}

export function ForecastPanel({
  run: chosenRun,
  layer,
  timeline,
  heldFrame,
  isLoading,
  onModel,
}: Props) {
  const { hours, index, nowIndex, isPlaying, setPlaying, goTo } = timeline;
  const { times } = useFormat();
  const { run, hour } = heldFrame ?? { run: chosenRun, hour: hours[index] };
  if (!hour) return null;

  const edge = (hours.at(-1)?.hour ?? 0) > 24 ? times.date : times.hour;
  const title =
    layer?.field === 'precip'
      ? `Precipitation, ${periodOf(hour)} to ${times.hour(hour.validTime)}`
      : (layer?.name ?? 'Wind');
  const valid = `${times.date(hour.validTime)}, forecast hour ${hour.hour}`;
  return (
    <PlaybackPanel
      label="Forecast hour"
      order={1}
      count={hours.length}
      index={index}
      onIndex={(to) => {
        setPlaying(false);
        goTo(to);
      }}
      isPlaying={isPlaying}
      onPlaying={setPlaying}
      isLoading={isLoading}
      times={{
        start: edge(hours[0]?.validTime),
        current: `${times.weekday(hour.validTime)} ${times.hour(hour.validTime)}`,
        end: edge(hours.at(-1)?.validTime),
      }}
      ticks={[nowIndex]}
      caption={`NOAA ${run.model}, run of ${times.weekdayClock(run.runTime)}${run.isWhole ? '' : ', still coming in'}`}
    >
      <View className="flex-row items-center gap-2 pl-1.5">
        <View className="flex-1">
          <Text variant="control" tone="strong">
            {title}
          </Text>
          <Text variant="tiny">{valid}</Text>
        </View>
        <Segments
          label="Model"
          options={MODEL_OPTIONS}
          value={chosenRun.model}
          onChange={onModel}
        />
      </View>
    </PlaybackPanel>
  );
}
