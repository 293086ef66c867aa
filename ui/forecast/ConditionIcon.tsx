import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Condition } from '../../core/forecast/conditions';
import { useTheme } from '../../state/theme';

// The night sky's pale hues would vanish on a white card, so the light set is deeper.
const INKS = {
  light: {
    sun: '#F0A01E',
    moon: '#D9A441',
    cloud: '#A3B4C8',
    storm: '#758BA5',
    rain: '#1C93C4',
    snow: '#5F8FBF',
  },
  dark: {
    sun: '#FFCC00',
    moon: '#F4DD8A',
    cloud: '#E1E9F2',
    storm: '#A3B5CA',
    rain: '#3FC1EF',
    snow: '#E1E9F2',
  },
};
type Inks = typeof INKS.light;

// All on a grid of 32.
const RAYS =
  'M16 2.5v3M16 26.5v3M2.5 16h3M26.5 16h3M6.45 6.45l2.1 2.1M23.45 23.45l2.1 2.1M6.45 25.55l2.1-2.1M23.45 8.55l2.1-2.1';
const CRESCENT = 'M13.5 5A11.5 11.5 0 1 0 27 19.5A10 10 0 0 1 13.5 5z';
const CLOUD = 'M8.5 25a6 6 0 0 1-.9-11.93a8.2 8.2 0 0 1 15.9 1A5.5 5.5 0 1 1 24.5 25z';
const DROP = 'M16 6c4 5 7 8.5 7 12.5a7 7 0 0 1-14 0C9 14.5 12 11 16 6zM7 8l18 18';

const streak = (x: number, length = 4.5) => `M${x} 24l${-length / 3} ${length}`;
const flake = (x: number, y = 26.5) => `M${x} ${y - 2.6}v5.2m-2.25-3.9l4.5 2.6m-4.5 0l4.5-2.6`;

const FALLING: Partial<Record<Condition, { rain?: string[]; snow?: string[] }>> = {
  lightRain: { rain: [streak(13.5, 3), streak(20, 3)] },
  rain: { rain: [streak(10.5), streak(16.5), streak(22.5)] },
  heavyRain: { rain: [streak(9.5, 6.5), streak(14.5, 6.5), streak(19.5, 6.5), streak(24.5, 6.5)] },
  rainAndSnow: { rain: [streak(9.5), streak(24)], snow: [flake(16)] },
  lightSnow: { snow: [flake(16)] },
  snow: { snow: [flake(11.5), flake(20.5)] },
  heavySnow: { snow: [flake(8.5), flake(16, 28), flake(23.5)] },
};

function luminary(isNight: boolean, inks: Inks): ReactNode {
  if (isNight)
    return <Path d={CRESCENT} fill={inks.moon} stroke={inks.moon} strokeLinejoin="round" />;
  return (
    <>
      <Circle cx={16} cy={16} r={7} fill={inks.sun} />
      <Path d={RAYS} stroke={inks.sun} strokeWidth={2.2} strokeLinecap="round" />
    </>
  );
}

function picture(condition: Condition, isNight: boolean, inks: Inks): ReactNode {
  const behindCloud = (light: string, cloud: string) => (
    <>
      <G transform={light}>{luminary(isNight, inks)}</G>
      <Path d={CLOUD} fill={inks.cloud} transform={cloud} />
    </>
  );
  switch (condition) {
    case 'clear':
      return luminary(isNight, inks);
    case 'mostlyClear':
      return behindCloud('scale(0.9)', 'translate(13 13.5) scale(0.6)');
    case 'partlyCloudy':
      return behindCloud('translate(-0.5 0) scale(0.75)', 'translate(5.5 6.5) scale(0.85)');
    case 'mostlyCloudy':
      return behindCloud('translate(0 1) scale(0.6)', 'translate(1.5 2) scale(0.98)');
    case 'cloudy':
      return (
        <>
          <Path d={CLOUD} fill={inks.storm} transform="translate(10 1) scale(0.7)" />
          <Path d={CLOUD} fill={inks.cloud} transform="translate(-1 4) scale(0.9)" />
        </>
      );
    case 'dry':
      return (
        <Path d={DROP} fill="none" stroke={inks.storm} strokeWidth={1.8} strokeLinecap="round" />
      );
    default: {
      const { rain, snow } = FALLING[condition] ?? {};
      const isLight = condition === 'lightRain' || condition === 'lightSnow';
      return (
        <G strokeLinecap="round">
          <Path
            d={CLOUD}
            fill={isLight ? inks.cloud : inks.storm}
            transform="translate(0.5 -3) scale(0.95)"
          />
          {rain && <Path d={rain.join('')} stroke={inks.rain} strokeWidth={2.2} />}
          {snow && <Path d={snow.join('')} stroke={inks.snow} strokeWidth={1.3} />}
        </G>
      );
    }
  }
}

interface Props {
  condition: Condition | null;
  isNight?: boolean;
  size: number;
}

export function ConditionIcon({ condition, isNight = false, size }: Props) {
  const { scheme } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      {condition && picture(condition, isNight, INKS[scheme])}
    </Svg>
  );
}
