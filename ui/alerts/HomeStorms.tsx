import { useAlerts, useWarnings, useWatch } from '../../state/alerts/alerts';
import { useNow } from '../../state/useNow';
import { BlindSpot } from './BlindSpot';
import { OfficialWarnings } from './OfficialWarnings';
import { StormBanner } from './StormBanner';

/** For the top of the home screen. It is empty in calm weather, and the same for every place. */
export function HomeStorms() {
  const alert = useAlerts().data?.find(({ state }) => state === 'active');
  const unseen = useWatch().data?.places.find(({ state }) => state === 'silent');
  const now = useNow();
  return (
    <>
      <OfficialWarnings warnings={useWarnings().filter(({ distanceKm }) => distanceKm === 0)} />
      {alert && <StormBanner alert={alert} />}
      {unseen && <BlindSpot place={unseen} now={now} />}
    </>
  );
}
