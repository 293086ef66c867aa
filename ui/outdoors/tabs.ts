import type { TabId } from '../../state/outdoors/openTab';
import type { IconName } from '../Icon';

export const TABS: Record<TabId, { label: string; icon: IconName }> = {
  astronomy: { label: 'Astronomy', icon: 'moon' },
  reservoirs: { label: 'Reservoirs', icon: 'fish' },
  ocean: { label: 'Ocean', icon: 'waves' },
  seasonal: { label: 'Seasonal', icon: 'leaf' },
  history: { label: 'History', icon: 'library' },
};
