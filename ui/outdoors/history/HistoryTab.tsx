import { getHistory, type Climate } from '../../../core/api/outdoors/history';
import type { Part } from '../../../core/api/outdoors/tab';
import { dayOfDate } from '../../../core/query/days';
import { useTab, useToday } from '../../../state/outdoors/useTab';
import { useFormat } from '../../../state/preferences';
import { Card, CardTitle } from '../../Card';
import { Notice } from '../../Notice';
import { EmptyState } from '../../States';
import { ImportProgress } from '../../terminal/ImportProgress';
import { PartState, SourceNote, TabState } from '../Sourced';
import { distanceText } from '../StationButton';
import { NCEI, NO_RECORD } from './elements';
import { FrostCard } from './FrostCard';
import { MonthsCard } from './MonthsCard';
import { RecordRows } from './RecordRows';
import { Today } from './Today';
import { TrendCard, YearCard } from './YearCards';

const SILENT_AFTER_DAYS = 14;
const NOTABLE_HEIGHT_M = 300;

function ClimateCards({ climate, part }: { climate: Climate; part: Part }) {
  const { units, times } = useFormat();
  const today = useToday();
  const { station, from, to, trend, frost } = climate;
  const heightM = Math.abs(station.heightDifferenceM ?? 0);
  return (
    <>
      {dayOfDate(today) - dayOfDate(to) > SILENT_AFTER_DAYS && (
        <Notice>This station’s record ends on {times.fullDate(to)}.</Notice>
      )}
      {heightM >= NOTABLE_HEIGHT_M && (
        <Notice>
          The station and this place differ by {units.text('height', heightM)} in height, so their
          climates differ too.
        </Notice>
      )}
      <Card testID="today" className="gap-3">
        <CardTitle title={`Today, ${times.date(today)}`} icon="today" />
        <Today climate={climate} />
        <SourceNote part={part} source={NCEI}>
          {station.name}, {distanceText(station.distanceKm, units)} away, from {from.slice(0, 4)} to{' '}
          {times.fullDate(to)}.
        </SourceNote>
      </Card>
      <MonthsCard months={climate.months} />
      <Card testID="records" className="gap-3">
        <CardTitle title={`Records since ${from.slice(0, 4)}`} icon="trophy" />
        <RecordRows records={climate.records} />
      </Card>
      <YearCard year={climate.year} />
      {trend && <TrendCard trend={trend} />}
      {frost && <FrostCard frost={frost} />}
    </>
  );
}

export function HistoryTab() {
  return (
    <TabState query={useTab(getHistory)}>
      {({ climate, importing }) =>
        importing ? (
          <Card>
            <ImportProgress {...importing} />
          </Card>
        ) : (
          <PartState
            part={climate}
            source={NCEI}
            none={<EmptyState icon="library" title="Not covered here" message={NO_RECORD} />}
          >
            {(data) => <ClimateCards climate={data} part={climate} />}
          </PartState>
        )
      }
    </TabState>
  );
}
