import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ErrorBoundary from '../components/common/ErrorBoundary';
import Icon from '../components/common/Icon';
import AboutScreen from '../screens/AboutScreen';
import MapScreen from '../screens/MapScreen';
import SpotterScreen from '../screens/SpotterScreen';
import { palette, typeScale } from '../theme';
import { TAB_ICONS, type TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 56;

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: palette.action,
    background: palette.page,
    card: palette.card,
    border: palette.border,
  },
};

function tabOptions(
  name: keyof TabRoutes,
  bottomInset: number,
): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarStyle: { height: BAR_HEIGHT + bottomInset },
    tabBarLabelStyle: { ...typeScale.chip, fontWeight: 'normal' },
    tabBarAllowFontScaling: false,
    tabBarInactiveTintColor: palette.textFaint,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={TAB_ICONS[name]}
        size={24}
        color={focused ? 'action' : 'textFaint'}
      />
    ),
  };
}

/** A tab that cannot render leaves the bar and the other tabs working. */
function tabLayout({ children }: { children: ReactElement }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

export default function Tabs() {
  const { bottom } = useSafeAreaInsets();
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Tab.Navigator
        screenLayout={tabLayout}
        screenOptions={({ route }) => tabOptions(route.name, bottom)}
      >
        <Tab.Screen name="Spotter" component={SpotterScreen} />
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="About" component={AboutScreen} />
      </Tab.Navigator>
    </NavigationContainer>
  );
}
