import { getOcean, type Ocean } from '../../../core/api/outdoors/ocean';
import type { NearbyStation } from '../../../core/api/outdoors/tab';
import { useSteppedDay, type TabQuery } from '../../../state/outdoors/useTab';
import { Card, CardTitle, Divider } from '../../Card';
import { QueryState } from '../../States';
import { DayStepper } from '../DayStepper';
import { PartState, SourceNote } from '../Sourced';
import { StationButton } from '../StationButton';
import { COOPS } from './sources';
import { TideChart } from './TideChart';
import { TideNow, TideRows, Turns } from './TideParts';

export function TideCard({ tab, station }: { tab: TabQuery<Ocean>; station: NearbyStation }) {
  const { date, setDate, query, day } = useSteppedDay(
    getOcean,
    tab,
    ({ tides }) => tides.data?.days,
  );
  // While another day loads, the answer before it is held, and may not have this day.
  const tides = day || !query.data?.tides.data ? query.data?.tides : undefined;
  return (
    <Card testID="tides" className="gap-3.5">
      <CardTitle title="Tides" icon="boat" />
      <StationButton kind="tide" station={station} />
      <TideNow days={tab.data?.tides.data?.days ?? []} />
      <Divider />
      <DayStepper date={date} onChange={setDate} />
      <QueryState bare query={{ ...query, data: tides }}>
        {(part) => (
          <PartState bare part={part} source={COOPS}>
            {({ days, datum, isApproximate }) =>
              day && (
                <>
                  <TideChart day={day} />
                  <Turns day={day} />
                  <TideRows days={days.filter((other) => other.date > date)} onPick={setDate} />
                  <SourceNote part={part} source={COOPS}>
                    Predicted heights above mean lower low water ({datum}), in local time. Wind and
                    storms change the real level.
                    {isApproximate &&
                      ' Only the highs and lows are predicted here, so the curve between them is approximate.'}
                  </SourceNote>
                </>
              )
            }
          </PartState>
        )}
      </QueryState>
    </Card>
  );
}
