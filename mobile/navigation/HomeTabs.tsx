import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAppState } from '@sugarhouse/client/state/hooks';
import Calculator from 'lucide-react-native/icons/calculator';
import Droplets from 'lucide-react-native/icons/droplets';
import Gauge from 'lucide-react-native/icons/gauge';
import MapIcon from 'lucide-react-native/icons/map';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, tones, typeStyles } from '@/constants/theme';
import { lazyScreen } from './lazyScreen';
import type { TabParams } from './routes';
import { LogHome } from './screens';

const Tab = createBottomTabNavigator<TabParams>();
const BAR_HEIGHT = 64;

const TABS = [
  { name: 'Map', icon: MapIcon, component: lazyScreen(() => import('@/app/map/MapListScreen')) },
  { name: 'Log', icon: Droplets, component: LogHome },
  {
    name: 'Calculators',
    icon: Calculator,
    component: lazyScreen(() => import('@/app/calculators/CalculatorsScreen')),
  },
  { name: 'Monitor', icon: Gauge, component: lazyScreen(() => import('@/app/monitor/MonitorScreen')) },
  { name: 'More', icon: Menu, component: lazyScreen(() => import('@/app/more/MoreScreen')) },
] as const;

export function HomeTabs(): ReactElement {
  const pending = useAppState(({ sync }) => sync.pending);
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 4, borderTopColor: colors.border },
      }}
    >
      {TABS.map(({ name, icon: Glyph, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarBadge: name === 'Log' && pending > 0 ? pending : undefined,
            tabBarIcon: ({ color, focused }) => (
              <View style={[styles.icon, focused && styles.focusedIcon]}>
                <Glyph size={22} color={color} strokeWidth={focused ? 2.5 : 2} />
              </View>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { ...typeStyles.chip, marginTop: 2, marginHorizontal: -5, maxWidth: 120, letterSpacing: -0.2 },
  badge: {
    backgroundColor: tones.warning.text,
    color: colors.onPrimary,
    fontFamily: typeStyles.chip.fontFamily,
    fontSize: 12,
  },
  icon: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  focusedIcon: { backgroundColor: colors.tint },
});
