import { useEffect, useMemo } from 'react';
import { useDerivedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { compassPoint, type LatLon } from '../../core/geo';
import type { WorldPoint } from '../../core/mercator';
import { DASH, type Units } from '../../core/units';
import { windDirection } from '../../core/weatherFormulas';
import { useFormat } from '../../state/preferences';
import { useTheme } from '../../state/theme';
import { Reading } from '../map/Reading';
import { useMap, useMapActive, useMapView, useTappedPoint } from '../map/useMap';
import { KeyCard } from './KeyCard';
import { LivePaths } from './LivePaths';
import { ARROWS, PARTICLES, streamlinesIn, WIND_CLASSES } from './streamlines';
import { modelValueAt, valueAt, type Frame } from './values';
import { arrowPaths, particlePaths, TRAIL_OPACITIES } from './windPaths';

const LIFE_MS = 3400;
const CALM_MS = 0.3;

function windText(frame: Frame, point: LatLon, units: Units): string {
  const [u, v] = [modelValueAt(frame, 'windU', point), modelValueAt(frame, 'windV', point)];
  if (u === null || v === null) return DASH;
  const speed = Math.hypot(u, v);
  return speed < CALM_MS
    ? 'Calm'
    : `${units.text('wind', speed)} from ${compassPoint(windDirection(u, v))}`;
}

function useStreamlines(frame: Frame) {
  const { terrain, isMotionReduced } = useMap();
  const view = useMapView(400);
  return useMemo(() => {
    const windAt = (point: WorldPoint) => {
      const u = valueAt(frame, 'windU', point);
      const v = valueAt(frame, 'windV', point);
      return u === null || v === null ? null : { u, v };
    };
    const heightKmAt = (point: WorldPoint) =>
      (terrain.heightM(point) ?? view.groundKm * 1000) / 1000;
    return streamlinesIn(view, { windAt, heightKmAt }, isMotionReduced ? ARROWS : PARTICLES);
  }, [frame, view, terrain, isMotionReduced]);
}

/** Particles that drift over the ground with the model's wind; still arrows under Reduce Motion. */
export function WindLayer({ frame }: { frame: Frame }) {
  const { sharedView, isMotionReduced } = useMap();
  const { units } = useFormat();
  const stroke = useTheme().colors.strong;
  const tapped = useTappedPoint();
  const lines = useStreamlines(frame);

  const lives = useSharedValue(0);
  const { setActive } = useFrameCallback(({ timestamp }) => lives.set(timestamp / LIFE_MS), false);
  const isMoving = useMapActive() && !isMotionReduced;
  useEffect(() => setActive(isMoving), [setActive, isMoving]);

  const paths = useDerivedValue(() =>
    isMotionReduced
      ? arrowPaths(sharedView.get(), lines)
      : particlePaths(sharedView.get(), lines, lives.get()),
  );
  const looks = (isMotionReduced ? [0.75] : TRAIL_OPACITIES).flatMap((strokeOpacity, i) =>
    WIND_CLASSES.map(({ width }) => ({
      stroke,
      strokeOpacity,
      strokeWidth: width,
      strokeLinecap: i === 0 ? ('round' as const) : ('butt' as const),
      fill: 'none',
    })),
  );
  const rows = WIND_CLASSES.map(({ fromMs, width }) => ({
    mark: <Path d="M2 7H14" stroke={stroke} strokeWidth={width} strokeLinecap="round" />,
    text: `${units.number('wind', fromMs)}+`,
  }));
  return (
    <>
      <LivePaths
        label={isMotionReduced ? 'Wind arrows' : 'Wind particles'}
        paths={paths}
        looks={looks}
      />
      <KeyCard
        label="Wind legend: stronger wind has thicker lines"
        unit={units.label('wind')}
        order={1}
        rows={rows.reverse()}
      />
      {tapped && <Reading order={10} label="Wind" value={windText(frame, tapped, units)} />}
    </>
  );
}
