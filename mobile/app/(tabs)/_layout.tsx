import { Tabs } from 'expo-router/js-tabs';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/ui';
import { usePalette } from '../../constants/theme';
import { useUnreadAlertCount } from '../../lib/api/alerts';
import { SCREEN_OPTIONS } from '../../lib/navigation';

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;
const TAB_ICONS = {
  devices: 'hardware-chip',
  assistant: 'sparkles',
  reference: 'book',
  alerts: 'notifications',
  settings: 'settings',
} as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const unreadAlertCount = useUnreadAlertCount();

  function getTabOptions(name: keyof typeof TAB_ICONS) {
    return {
      title: t(`tabs.${name}`),
      tabBarIcon: ({ focused }: { focused: boolean }) => (
        <Icon
          name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={24}
          color={focused ? 'accent' : 'textSecondary'}
        />
      ),
    };
  }

  return (
    <Tabs
      screenLayout={({ children }) => <TabContent>{children}</TabContent>}
      screenOptions={{
        ...SCREEN_OPTIONS,
        tabBarInactiveTintColor: palette.textSecondary,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarLabelStyle: {
          fontSize: 10,
          lineHeight: 14,
          fontWeight: '500',
          marginHorizontal: -5,
          maxWidth: 96,
        },
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: { color: palette.onAccent, fontSize: 11, fontWeight: '600' },
      }}
    >
      <Tabs.Screen name="devices" options={getTabOptions('devices')} />
      <Tabs.Screen name="assistant" options={getTabOptions('assistant')} />
      <Tabs.Screen name="reference" options={getTabOptions('reference')} />
      <Tabs.Screen
        name="alerts"
        options={{ ...getTabOptions('alerts'), tabBarBadge: formatBadge(unreadAlertCount) }}
      />
      <Tabs.Screen name="settings" options={getTabOptions('settings')} />
    </Tabs>
  );
}

function formatBadge(count: number): string | undefined {
  if (count === 0) return undefined;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** The tab bar covers the bottom inset, so the screens above it must not add it again. */
function TabContent({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>;
}
