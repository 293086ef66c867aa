import { View } from 'react-native';
import { getAstronomy, type Astronomy } from '../../../core/api/outdoors/astronomy';
import { kpNow } from '../../../core/outdoors/aurora';
import { phaseName } from '../../../core/outdoors/moon';
import { isWithin } from '../../../core/outdoors/placeDay';
import { formatNumber } from '../../../core/units';
import { useTab } from '../../../state/outdoors/useTab';
import { useFormat } from '../../../state/preferences';
import { useNow } from '../../../state/useNow';
import { Badge } from '../../Badge';
import { Text } from '../../Text';
import { clockFigure, Figures } from '../Figures';
import { HomeCardFrame } from '../HomeCardFrame';
import { SourceNote } from '../Sourced';
import { mayShow, useAurora } from './AuroraCard';
import { MoonDisc } from './MoonDisc';
import { SkyPath } from './SkyPath';
import { bulletinTitle, inForce, SWPC } from './SolarStormsCard';
import { daylightText } from './SunCard';

function Summary({ astronomy }: { astronomy: Astronomy }) {
  const { times } = useFormat();
  const now = useNow();
  const showsAurora = mayShow(useAurora(astronomy));
  const [bulletin] = inForce(astronomy, now);
  const day = astronomy.days.find((each) => isWithin(each, now));
  if (!day)
    return <Text tone="quiet">Your saved days have passed. Reconnect for today’s sky.</Text>;
  return (
    <>
      <SkyPath day={day} height={96} />
      <Figures
        figures={[
          { label: 'Sunrise', ...clockFigure(times.clock(day.sun.rise)) },
          { label: 'Sunset', ...clockFigure(times.clock(day.sun.set)) },
          { label: 'Kp', value: formatNumber(kpNow(astronomy.kp.data ?? [], now)?.kp, 1) },
        ]}
      />
      <View className="flex-row items-center gap-2">
        <MoonDisc phaseDeg={day.moon.phaseDeg} size={20} />
        <Text variant="control" className="flex-1 font-normal">
          {phaseName(day, astronomy.quarters)} · {daylightText(day)}
        </Text>
      </View>
      {(showsAurora || bulletin) && (
        <View className="flex-row flex-wrap gap-2">
          {showsAurora && <Badge icon="sparkles" tone="observed" label="Aurora possible tonight" />}
          {bulletin && <Badge icon="flash" tone="caution" label={bulletinTitle(bulletin)} />}
        </View>
      )}
      {astronomy.kp.data && <SourceNote part={astronomy.kp} source={SWPC} />}
    </>
  );
}

export function AstronomyCard() {
  return (
    <HomeCardFrame tab="astronomy" query={useTab(getAstronomy)}>
      {(astronomy) => <Summary astronomy={astronomy} />}
    </HomeCardFrame>
  );
}
