import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, TAB_BAR_HEIGHT } from '../theme/metrics';

/** How far the header and the floating tab bar reach into a tab's screen, safe areas included. */
export function useFrameInsets() {
  const safe = useSafeAreaInsets();
  const belowTabBar = Math.max(safe.bottom, 16);
  return { top: safe.top + HEADER_HEIGHT, bottom: belowTabBar + TAB_BAR_HEIGHT, belowTabBar };
}
