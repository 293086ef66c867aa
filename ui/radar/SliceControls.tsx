import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clamp } from '../../core/numbers';
import { MOMENTS, type Moment } from '../../core/radar/codes';
import { VOLUME_TOP_KM } from '../../core/radar/tileWindow';
import { useFormat } from '../../state/preferences';
import { useMapState } from '../map/useMap';
import { Segments } from '../Segments';
import { Slider } from '../Slider';
import { Text } from '../Text';
import { altitudeText, MOMENT_NAMES } from './readings';

const STEP_KM = 0.5;

function SliderRow({
  value,
  note,
  children,
}: {
  value: string;
  note: string;
  children: ReactNode;
}) {
  return (
    <View className="flex-row items-center gap-2 pl-1.5">
      <View className="min-w-[84px]">
        <Text variant="value">{value}</Text>
        <Text variant="tiny">{note}</Text>
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}

export function HeightControl({
  heightKm,
  onChange,
}: {
  heightKm: number;
  onChange(heightKm: number): void;
}) {
  const { units } = useFormat();
  const groundKm = useMapState(({ view }) => Math.round(view.groundKm * 10) / 10);
  const buried = clamp((groundKm - STEP_KM) / (VOLUME_TOP_KM - STEP_KM), 0, 1);
  const text = altitudeText(heightKm, units);
  return (
    <SliderRow value={text} note={heightKm < groundKm ? 'underground here' : 'above sea level'}>
      <Slider
        label="Slice height"
        valueText={text}
        value={heightKm}
        min={STEP_KM}
        max={VOLUME_TOP_KM}
        step={STEP_KM}
        onChange={onChange}
      />
      {buried > 0 && (
        <View
          pointerEvents="none"
          className="absolute inset-x-2.5 -bottom-1 flex-row items-center gap-1.5"
        >
          <View className="h-1.5 rounded-sm bg-temp" style={{ width: `${100 * buried}%` }} />
          <Text variant="tiny" tone="temp">
            Underground below {altitudeText(groundKm, units)}
          </Text>
        </View>
      )}
    </SliderRow>
  );
}

interface TiltProps {
  tiltsDeg: number[];
  tiltDeg: number;
  moment: Moment;
  onChange(change: { tiltDeg: number } | { moment: Moment }): void;
}

export function TiltControl({ tiltsDeg, tiltDeg, moment, onChange }: TiltProps) {
  const gaps = tiltsDeg.map((offered) => Math.abs(offered - tiltDeg));
  const index = Math.max(0, gaps.indexOf(Math.min(...gaps)));
  const text = `${(tiltsDeg[index] ?? tiltDeg).toFixed(1)}°`;
  return (
    <>
      <SliderRow
        value={text}
        note={tiltsDeg.length ? `tilt ${index + 1} of ${tiltsDeg.length}` : 'no tilts'}
      >
        <Slider
          label="Radar tilt"
          valueText={text}
          value={index}
          min={0}
          max={Math.max(1, tiltsDeg.length - 1)}
          disabled={tiltsDeg.length < 2}
          onChange={(to) => onChange({ tiltDeg: tiltsDeg[to] ?? tiltDeg })}
        />
      </SliderRow>
      <Segments
        label="Measurement"
        options={MOMENTS.map((value) => ({ value, label: MOMENT_NAMES[value] }))}
        value={moment}
        onChange={(value) => onChange({ moment: value })}
      />
    </>
  );
}
