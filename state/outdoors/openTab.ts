import { createDeviceStore } from '../deviceStore';

export type TabId = 'astronomy' | 'reservoirs' | 'ocean' | 'seasonal' | 'history';

export const useOpenTab = createDeviceStore('moreDataTab', { id: 'astronomy' as TabId });

export const setOpenTab = (id: TabId): void => void useOpenTab.setState({ id });
