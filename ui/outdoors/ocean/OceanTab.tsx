import { getOcean } from '../../../core/api/outdoors/ocean';
import { useTab } from '../../../state/outdoors/useTab';
import { Notice } from '../../Notice';
import { EmptyState } from '../../States';
import { PartState, TabState } from '../Sourced';
import { WaterCard, WavesCard } from './SeaCards';
import { absenceOf, COOPS, NDBC } from './sources';
import { TideCard } from './TideCard';

export function OceanTab() {
  const tab = useTab(getOcean);
  return (
    <TabState query={tab}>
      {(ocean) => {
        const absence = absenceOf(ocean);
        const lacks = (what: string) =>
          !absence && <Notice kind="info">NOAA has no {what} near this place.</Notice>;
        return (
          <>
            {absence && <EmptyState icon="waves" {...absence} />}
            <PartState part={ocean.tideStations} source={COOPS} none={lacks('tide station')}>
              {({ shown }) => <TideCard key={shown.id} tab={tab} station={shown} />}
            </PartState>
            <PartState part={ocean.buoys} source={NDBC} none={lacks('wave buoy')}>
              {({ shown }) => <WavesCard ocean={ocean} buoy={shown} />}
            </PartState>
            <WaterCard ocean={ocean} />
          </>
        );
      }}
    </TabState>
  );
}
