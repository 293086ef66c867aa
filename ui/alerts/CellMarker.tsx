import { Pressable, View } from 'react-native';
import { carriedFor, STATIONARY_MS } from '../../core/alerts/rules';
import { arrivalOf, courseOf, hailSizeOf, titleOf, whereaboutsOf } from '../../core/alerts/wording';
import type { StormCell } from '../../core/api/alerts';
import { MINUTE } from '../../core/clock';
import { useAlerts } from '../../state/alerts/alerts';
import { useFormat } from '../../state/preferences';
import { useTheme } from '../../state/theme';
import { useNow } from '../../state/useNow';
import { SHADOWS } from '../../theme/metrics';
import { Icon } from '../Icon';
import { MapLine } from '../map/MapLine';
import { MapMarker } from '../map/MapMarker';
import { MapNotice } from '../map/MapNotice';
import { MapText } from '../map/MapText';
import { SEVERITY_TONES } from './severity';

const PATH_AHEAD = 30 * MINUTE;
/** Keeps a storm's two badges off each other, and off its hook. */
const BADGE_SHIFT = { hail: -20, rotation: 20 };

interface Props {
  cell: StormCell;
  offsetMin: number;
  isChosen: boolean;
  onPress(): void;
}

/** A cell, where it has been, and, dashed, where its course leads. */
export function CellMarker({ cell, offsetMin, isChosen, onPress }: Props) {
  const { colors } = useTheme();
  const { times } = useFormat();
  const tone = SEVERITY_TONES[cell.severity];
  const line = {
    color: isChosen ? colors.strong : `${colors.strong}99`,
    width: isChosen ? 3 : 1.5,
  };
  const isMoving = (cell.motion?.speedMs ?? 0) >= STATIONARY_MS;
  const ahead = carriedFor(cell, cell.motion, PATH_AHEAD);
  return (
    <>
      {cell.track.length > 1 && <MapLine points={[...cell.track.slice(0, -1), cell]} {...line} />}
      {isMoving && <MapLine points={[cell, ahead]} dashed {...line} />}
      {isMoving && isChosen && (
        <MapMarker at={ahead}>
          <MapText
            dotted
            size={14}
            text={times.clock({ instant: Date.parse(cell.lastSeenAt) + PATH_AHEAD, offsetMin })}
          />
        </MapMarker>
      )}
      <MapMarker at={cell}>
        <View className="absolute h-2.5 w-2.5 rounded-full border-2 border-card bg-strong" />
        <Pressable
          role="button"
          aria-label={`${titleOf(cell)} on the map`}
          aria-expanded={isChosen}
          onPress={onPress}
          style={{ transform: [{ translateY: BADGE_SHIFT[cell.type] }] }}
          className="h-11 w-11 items-center justify-center active:opacity-60"
        >
          <View
            className={`items-center justify-center rounded-full border-2 bg-floating ${isChosen ? 'h-8 w-8' : 'h-6 w-6'}`}
            style={[SHADOWS.floating, { borderColor: colors[tone] }]}
          >
            <Icon name={cell.type} size={isChosen ? 18 : 13} tone={tone} filled />
          </View>
        </Pressable>
      </MapMarker>
    </>
  );
}

/** Describes the chosen cell. Its alert, if the user has one, outlives it and says more. */
export function CellNotice({ cellId, cell }: { cellId: string; cell?: StormCell }) {
  const { units } = useFormat();
  const now = useNow();
  const alert = useAlerts().data?.find(
    (one) =>
      one.cellId === cellId &&
      (!cell || Date.parse(one.lastSeenAt) > Date.parse(cell.lastSeenAt) - MINUTE),
  );
  const shown = cell ?? alert;
  if (!shown) return null;
  const lines = [
    hailSizeOf(shown, units),
    cell?.motion && courseOf(cell.motion, units),
    alert && arrivalOf(alert, now),
  ];
  return (
    <MapNotice
      icon={shown.type}
      title={alert ? `${titleOf(shown)} ${whereaboutsOf(alert, units)}` : titleOf(shown)}
      detail={[...new Set(lines.filter(Boolean))].join('\n')}
    />
  );
}
