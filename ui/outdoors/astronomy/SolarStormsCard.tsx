import { View } from 'react-native';
import {
  KP_PERIOD,
  type Astronomy,
  type Bulletin,
  type KpPeriod,
} from '../../../core/api/outdoors/astronomy';
import { HOUR } from '../../../core/clock';
import type { Times } from '../../../core/localTime';
import { activityOf, kpNow, stormLevelOf } from '../../../core/outdoors/aurora';
import { DASH, formatNumber } from '../../../core/units';
import { useFormat } from '../../../state/preferences';
import { useTheme } from '../../../state/theme';
import { useNow } from '../../../state/useNow';
import { Card, CardTitle } from '../../Card';
import { Notice } from '../../Notice';
import { Text } from '../../Text';
import { dayLabels } from '../chartAxes';
import { PartState, SourceNote } from '../Sourced';
import { Table } from '../Table';
import { TintedBars } from '../TintedBars';

export const SWPC = 'NOAA Space Weather Prediction Center';
/** An older all-clear is not passed on as the present. */
const TRUSTED_FOR = 3 * HOUR;
const SCALES = { G: 'Geomagnetic storm', R: 'Radio blackout', S: 'Radiation storm' };

const toneOf = (kp: number) => (stormLevelOf(kp) ? 'danger' : kp >= 3.5 ? 'temp' : 'observed');

export const inForce = ({ bulletins }: Astronomy, now: number): Bulletin[] =>
  bulletins.data?.filter(({ until }) => Date.parse(until) > now) ?? [];

export const bulletinTitle = ({ scale, kind }: Bulletin): string =>
  `${SCALES[scale[0] as keyof typeof SCALES]} ${kind}: ${scale}`;

function bulletinText(
  { kind, days, headline, issuedAt, until, aurora }: Bulletin,
  times: Times,
): string {
  const stormy = days
    .filter(({ level }) => level)
    .map(({ date, level }) => `G${level} on ${times.date(date)}`);
  const what = stormy.length
    ? `${stormy.join(', ')} (UTC)`
    : `${headline}${kind === 'warning' ? ` until ${times.weekdayClock(until)}` : ''}`;
  return `${what}. ${aurora ? `${aurora} ` : ''}Issued ${times.weekdayClock(issuedAt)}.`;
}

function Kp({ periods }: { periods: KpPeriod[] }) {
  const { times } = useFormat();
  const { colors } = useTheme();
  const now = useNow();
  const current = kpNow(periods, now);
  const starts = periods.map(({ time }) => time);
  const position = (now - Date.parse(starts[0] ?? '')) / KP_PERIOD;
  return (
    <View>
      <View accessible className="flex-row items-center gap-3">
        <Text variant="price" tone={current?.kp == null ? 'quiet' : toneOf(current.kp)}>
          Kp {formatNumber(current?.kp, 1)}
        </Text>
        <View className="flex-1">
          <Text variant="label">
            {current?.kp == null ? 'No recent reading' : activityOf(current.kp)}
          </Text>
          {current && (
            <Text variant="note">
              {current.kind === 'observed' ? 'Measured' : 'Forecast'}, 3 h from{' '}
              {times.hour(current.time)}
            </Text>
          )}
        </View>
      </View>
      <TintedBars
        label="The Kp index, measured and forecast"
        values={periods.map(({ kp }) => kp)}
        colorOf={(kp, i) => colors[toneOf(kp)] + (periods[i]?.kind === 'observed' ? '' : '80')}
        labelAt={dayLabels(starts, times.weekday)}
        describeAt={(i) =>
          `${times.weekdayClock(starts[i])}, ${periods[i]?.kind === 'observed' ? 'measured' : 'forecast'}`
        }
        marker={
          position >= 0 && position <= periods.length
            ? { index: position - 0.5, label: 'Forecast' }
            : undefined
        }
        max={8}
        height={112}
      />
    </View>
  );
}

function Bulletins({ astronomy }: { astronomy: Astronomy }) {
  const { times } = useFormat();
  const now = useNow();
  const { fetchedAt, state } = astronomy.bulletins;
  const current = inForce(astronomy, now);
  if (current.length) {
    return current.map((bulletin) => (
      <Notice key={bulletin.headline} icon="flash" title={bulletinTitle(bulletin)}>
        {bulletinText(bulletin, times)}
      </Notice>
    ));
  }
  if (fetchedAt && now - Date.parse(fetchedAt) < TRUSTED_FOR) {
    return (
      <Notice kind="info" icon="checkmark-circle">
        No solar storm watch or warning is in force.
      </Notice>
    );
  }
  return state === 'fetching' ? null : (
    <Notice>Solar storm watches can’t be checked right now.</Notice>
  );
}

function StormLevels({ scales }: { scales: Astronomy['scales']['data'] }) {
  const now = useNow();
  if (!scales || now - Date.parse(scales.time) > TRUSTED_FOR) return null;
  return (
    <Table
      heads={['Now', 'Past 24 h']}
      labelWidth={2}
      rows={(['G', 'R', 'S'] as const).map((letter) => ({
        label: SCALES[letter],
        cells: [scales.now[letter], scales.pastDay[letter]].map((level) =>
          level ? `${letter}${level}` : level === 0 ? 'None' : DASH,
        ),
      }))}
    />
  );
}

export function SolarStormsCard({ astronomy }: { astronomy: Astronomy }) {
  const { kp, scales, bulletins } = astronomy;
  return (
    <Card testID="solar-storms" className="gap-3.5">
      <CardTitle title="Solar storms" icon="pulse" />
      <PartState bare part={kp} source={SWPC}>
        {(periods) => <Kp periods={periods} />}
      </PartState>
      {(kp.data ?? bulletins.data) && <Bulletins astronomy={astronomy} />}
      <StormLevels scales={scales.data} />
      {kp.data && (
        <SourceNote part={kp} source={SWPC}>
          Kp runs from 0 to 9, and storm levels from 1 (minor) to 5 (extreme).
        </SourceNote>
      )}
    </Card>
  );
}
