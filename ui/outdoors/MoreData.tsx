import { setOpenTab, useOpenTab, type TabId } from '../../state/outdoors/openTab';
import { useActivePlace } from '../../state/places';
import { Chips } from '../Chips';
import { AstronomyTab } from './astronomy/AstronomyTab';
import { HistoryTab } from './history/HistoryTab';
import { OceanTab } from './ocean/OceanTab';
import { ReservoirsTab } from './reservoirs/ReservoirsTab';
import { SeasonalTab } from './seasonal/SeasonalTab';
import { TABS } from './tabs';

const CONTENTS = {
  astronomy: AstronomyTab,
  reservoirs: ReservoirsTab,
  ocean: OceanTab,
  seasonal: SeasonalTab,
  history: HistoryTab,
};
const OPTIONS = (Object.keys(TABS) as TabId[]).map((value) => ({ value, ...TABS[value] }));

export function MoreData() {
  const id = useOpenTab((open) => open.id);
  const place = useActivePlace();
  const Content = CONTENTS[id];
  return (
    <>
      <Chips label="Topic" options={OPTIONS} value={id} onChange={setOpenTab} className="-my-1" />
      <Content key={place?.id} />
    </>
  );
}
