import { getOcean, type Ocean } from '../../../core/api/outdoors/ocean';
import { useTab, useToday } from '../../../state/outdoors/useTab';
import { useFormat } from '../../../state/preferences';
import { Text } from '../../Text';
import { Figures } from '../Figures';
import { HomeCardFrame } from '../HomeCardFrame';
import { PartState, SourceNote } from '../Sourced';
import { whereIs } from '../StationButton';
import { absenceOf } from './sources';
import { TideChart } from './TideChart';
import { TideNow } from './TideParts';
import { useSeaFigures } from './useSeaFigures';

function Summary({ ocean }: { ocean: Ocean }) {
  const { units } = useFormat();
  const today = useToday();
  const { height, period, water } = useSeaFigures(ocean);
  const {
    tides,
    waves,
    tideStations: { data: tideStation },
    buoys: { data: buoy },
  } = ocean;
  const day = tides.data?.days.find(({ date }) => date === today);
  const leading =
    [waves, tides].find(({ data }) => data) ?? (tides.state === 'current' ? waves : tides);
  const stations = [
    tideStation &&
      tides.data &&
      `Tide above ${tides.data.datum} at ${tideStation.shown.name}, ${whereIs(tideStation.shown, units)}.`,
    buoy && `Waves at ${buoy.shown.name}, ${whereIs(buoy.shown, units)}.`,
  ];
  return (
    <PartState<unknown>
      bare
      part={leading}
      source="NOAA"
      none={<Text tone="quiet">{absenceOf(ocean)?.title}.</Text>}
    >
      {() => (
        <>
          <TideNow days={tides.data?.days ?? []} />
          {day && <TideChart day={day} height={88} />}
          {waves.data && <Figures figures={[height, period, water]} />}
          <SourceNote part={leading} source="NOAA">
            {stations.filter(Boolean).join(' ')}
          </SourceNote>
        </>
      )}
    </PartState>
  );
}

export function OceanCard() {
  return (
    <HomeCardFrame tab="ocean" query={useTab(getOcean)}>
      {(ocean) => <Summary ocean={ocean} />}
    </HomeCardFrame>
  );
}
