import { AstronomyCard } from './astronomy/AstronomyCard';
import { HistoryCard } from './history/HistoryCard';
import { OceanCard } from './ocean/OceanCard';
import { ReservoirsCard } from './reservoirs/ReservoirsCard';
import { SeasonalCard } from './seasonal/SeasonalCard';
import { TABS } from './tabs';

export const OUTDOOR_CARDS = [
  { id: 'astronomy', ...TABS.astronomy, Card: AstronomyCard },
  { id: 'reservoirs', ...TABS.reservoirs, Card: ReservoirsCard },
  { id: 'ocean', ...TABS.ocean, Card: OceanCard },
  { id: 'seasonal', ...TABS.seasonal, Card: SeasonalCard },
  { id: 'history', ...TABS.history, Card: HistoryCard },
];
