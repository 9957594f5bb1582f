import {BottomTabNavigationOptions, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon, IconName} from 'components/core';
import {CompareScreen} from 'components/screens/CompareScreen';
import {SettingsScreen} from 'components/screens/SettingsScreen';
import {WatchlineScreen} from 'components/screens/WatchlineScreen';
import {TabRoutes} from 'routes';
import {colors} from 'theme/colors';
import {typeScale} from 'theme/typography';

const BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabRoutes>();

const withIcon = (name: IconName): BottomTabNavigationOptions => ({tabBarIcon: ({focused}) => <Icon name={name} size={24} color={focused ? 'accent' : 'textSecondary'} />});

export const Tabs = () => {
  const {bottom} = useSafeAreaInsets();
  const options: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelStyle: typeScale.caption,
    tabBarAllowFontScaling: false,
    tabBarStyle: {height: BAR_HEIGHT + bottom},
  };
  return (
    <Tab.Navigator screenOptions={options}>
      <Tab.Screen name="Watchline" component={WatchlineScreen} options={withIcon('water-outline')} />
      <Tab.Screen name="Compare" component={CompareScreen} options={withIcon('stats-chart-outline')} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={withIcon('settings-outline')} />
    </Tab.Navigator>
  );
};
