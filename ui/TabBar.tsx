import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, View } from 'react-native';
import { haptics } from '../state/haptics';
import { useKeyboardOpen } from '../state/useKeyboardOpen';
import { SHADOWS, TAB_BAR_HEIGHT } from '../theme/metrics';
import { useFrameInsets } from './frameInsets';
import { Glass } from './Glass';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TABS: { route: string; label: string; icon: IconName }[] = [
  { route: 'index', label: 'Forecast', icon: 'partly-sunny' },
  { route: 'radar', label: 'Radar', icon: 'layers' },
  { route: 'alerts', label: 'Alerts', icon: 'notifications' },
  { route: 'terminal', label: 'Terminal', icon: 'terminal' },
  { route: 'more', label: 'More', icon: 'grid' },
];

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { belowTabBar } = useFrameInsets();
  if (useKeyboardOpen()) return null;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-4 max-[359px]:px-1"
      style={{ bottom: belowTabBar }}
    >
      <View
        role="tablist"
        className="w-full max-w-md flex-row rounded-full border border-line p-1.5"
        style={[SHADOWS.floating, { height: TAB_BAR_HEIGHT }]}
      >
        <Glass radius={TAB_BAR_HEIGHT / 2} />
        {TABS.map(({ route, label, icon }) => {
          const active = state.routes[state.index]?.name === route;
          const tone = active ? 'tab-on' : 'tab-off';
          return (
            <Pressable
              key={route}
              role="tab"
              aria-label={label}
              aria-selected={active}
              onPress={() => {
                haptics.tick();
                navigation.navigate(route);
              }}
              style={active ? SHADOWS.raised : undefined}
              className={`flex-1 items-center justify-center rounded-full active:opacity-60 ${active ? 'bg-tab-capsule' : ''}`}
            >
              <Icon name={icon} size={23} tone={tone} filled={active} />
              <Text variant="unit" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
