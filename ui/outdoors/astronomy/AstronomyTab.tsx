import { getAstronomy } from '../../../core/api/outdoors/astronomy';
import { useSteppedDay, useTab } from '../../../state/outdoors/useTab';
import { QueryState } from '../../States';
import { DayStepper } from '../DayStepper';
import { TabState } from '../Sourced';
import { AuroraCard } from './AuroraCard';
import { MoonCard } from './MoonCard';
import { SolarStormsCard } from './SolarStormsCard';
import { SunCard } from './SunCard';

export function AstronomyTab() {
  const tab = useTab(getAstronomy);
  const { date, setDate, query, day } = useSteppedDay(getAstronomy, tab, ({ days }) => days);
  return (
    <TabState query={tab}>
      {(astronomy) => (
        <>
          <DayStepper date={date} onChange={setDate} />
          <QueryState query={{ ...query, data: day }}>
            {(shown) => (
              <>
                <SunCard day={shown} next={query.data?.days.find((other) => other.date > date)} />
                <MoonCard day={shown} quarters={query.data?.quarters ?? []} />
              </>
            )}
          </QueryState>
          <AuroraCard astronomy={astronomy} />
          <SolarStormsCard astronomy={astronomy} />
        </>
      )}
    </TabState>
  );
}
