import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, Pressable, Stripes, Surface, Text } from '@/components/ui';

const TABS: Record<string, { label: string; icon: IconName; activeIcon: IconName }> = {
  index: { label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  courts: { label: 'Courts', icon: 'grid-outline', activeIcon: 'grid' },
  ranking: { label: 'Ranking', icon: 'trophy-outline', activeIcon: 'trophy' },
  events: { label: 'Events', icon: 'calendar-outline', activeIcon: 'calendar' },
  admin: { label: 'Admin', icon: 'briefcase-outline', activeIcon: 'briefcase' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <Surface dark>
      <View style={{ paddingBottom: insets.bottom }} className="border-t border-chrome-raised">
        <Stripes />
        <View role="tablist" className="w-full max-w-form flex-row self-center">
          {state.routes.map(({ key, name, params }, index) => {
            const tab = TABS[name];
            const active = index === state.index;
            const tone = active ? 'gold' : 'muted';
            return (
              tab && (
                <Pressable
                  key={key}
                  role="tab"
                  aria-label={tab.label}
                  aria-selected={active}
                  onPress={() => navigation.navigate(name, params)}
                  className="min-h-16 flex-1 items-center justify-center gap-0.5 active:opacity-70"
                >
                  <Icon name={active ? tab.activeIcon : tab.icon} size={23} tone={tone} />
                  <Text variant="caption" weight="semibold" tone={tone} maxFontSizeMultiplier={1.2}>
                    {tab.label}
                  </Text>
                </Pressable>
              )
            );
          })}
        </View>
      </View>
    </Surface>
  );
}
