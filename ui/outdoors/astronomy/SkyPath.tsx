import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { SkyDay } from '../../../core/api/outdoors/astronomy';
import { MINUTE } from '../../../core/clock';
import { curveAt, instantsOf, isWithin, spanOf, timeIn } from '../../../core/outdoors/placeDay';
import { useFormat } from '../../../state/preferences';
import { useNow } from '../../../state/useNow';
import { colorAt } from '../../map/ramp';
import { Text } from '../../Text';
import { pathThrough, quarterDayLabel } from '../chartAxes';
import { SKY, SKY_BY_ALTITUDE } from './skyColors';

const COLOR_STEP = 15 * MINUTE;
const HEADROOM = 16;
const GROUND_SHARE = 0.26;

const skyColor = (altitude: number) =>
  `rgb(${colorAt(SKY_BY_ALTITUDE, altitude)
    .slice(0, 3)
    .map((part) => Math.round(255 * part))
    .join(',')})`;

/** The day from midnight to midnight in the sky's colours, with the paths of sun and moon. */
export function SkyPath({ day, height }: { day: SkyDay; height: number }) {
  const { times } = useFormat();
  const now = useNow();
  const gradientId = `sky${useId().replace(/\W/g, '')}`;
  const [width, setWidth] = useState(0);
  const { start, end } = spanOf(day);
  const { sun, moon } = day;

  const horizon = height * (1 - GROUND_SHARE);
  const highest = Math.max(20, ...sun.altitudes, ...moon.altitudes);
  const shareOf = (instant: number) => (instant - start) / (end - start);
  const y = (altitude: number | null) =>
    horizon - ((altitude ?? 0) / highest) * (horizon - HEADROOM);
  const pathOf = (altitudes: number[]) =>
    pathThrough(
      altitudes.map((altitude, i) => [(width * i) / (altitudes.length - 1), y(altitude)]),
    );
  const nowOn = (altitudes: number[]) => ({
    cx: width * shareOf(now),
    cy: y(curveAt(day, altitudes, now)),
  });
  const instants = instantsOf(day, COLOR_STEP);

  return (
    <View
      accessible
      role="img"
      aria-label="The heights of the sun and the moon through the day"
      className="overflow-hidden rounded-map"
      style={{ height, backgroundColor: SKY.night }}
      onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}
    >
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={1} y1={0} y2={0}>
            {instants.map((instant) => (
              <Stop
                key={instant}
                offset={shareOf(instant)}
                stopColor={skyColor(curveAt(day, sun.altitudes, instant) ?? 0)}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
        <Path
          d={pathOf(moon.altitudes)}
          fill="none"
          stroke={SKY.moon}
          strokeWidth={1.5}
          strokeDasharray={[0.1, 5]}
          strokeLinecap="round"
        />
        <Path d={pathOf(sun.altitudes)} fill="none" stroke="white" strokeWidth={2.25} />
        {isWithin(day, now) && (
          <>
            <Rect
              x={width * shareOf(now) - 0.5}
              width={1}
              height={height}
              fill="white"
              opacity={0.35}
            />
            <Circle {...nowOn(moon.altitudes)} r={5} fill={SKY.moon} />
            <Circle {...nowOn(sun.altitudes)} r={13} fill={SKY.sun} opacity={0.3} />
            <Circle {...nowOn(sun.altitudes)} r={7} fill={SKY.sun} stroke="white" strokeWidth={2} />
          </>
        )}
        <Rect y={horizon} width={width} height={height - horizon} fill={SKY.night} opacity={0.78} />
        <Line x2={width} y1={horizon} y2={horizon} stroke="white" strokeOpacity={0.4} />
      </Svg>
      {instants.map((instant) => {
        const label = quarterDayLabel(timeIn(day, instant), times);
        return label ? (
          <Text
            key={instant}
            variant="unit"
            allowFontScaling={false}
            className="absolute bottom-1 -ml-8 w-16 text-center"
            style={{ left: width * shareOf(instant), color: 'white' }}
          >
            {label}
          </Text>
        ) : null;
      })}
    </View>
  );
}
