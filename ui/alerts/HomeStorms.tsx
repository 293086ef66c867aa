import { useAlerts, useWarnings } from '../../state/alerts/alerts';
import { OfficialWarnings } from './OfficialWarnings';
import { StormBanner } from './StormBanner';

/** For the top of the home screen. It is empty in calm weather, and the same for every place. */
export function HomeStorms() {
  const alert = useAlerts().data?.find(({ state }) => state === 'active');
  return (
    <>
      <OfficialWarnings warnings={useWarnings().filter(({ distanceKm }) => distanceKm === 0)} />
      {alert && <StormBanner alert={alert} />}
    </>
  );
}
