import {DefaultTheme, NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useCallback, useEffect, useState} from 'react';

import {AboutScreen} from 'components/screens/AboutScreen';
import {BandsScreen} from 'components/screens/BandsScreen';
import {BriefScreen} from 'components/screens/BriefScreen';
import {ChangeRiverScreen} from 'components/screens/ChangeRiverScreen';
import {ComparePickerScreen} from 'components/screens/ComparePickerScreen';
import {DetailScreen} from 'components/screens/DetailScreen';
import {EditNameScreen} from 'components/screens/EditNameScreen';
import {MarkerScreen} from 'components/screens/MarkerScreen';
import {Tabs} from 'components/screens/navigation/Tabs';
import {withWatchpoint} from 'components/screens/navigation/withWatchpoint';
import {NoteScreen} from 'components/screens/NoteScreen';
import {ReviewScreen} from 'components/screens/ReviewScreen';
import {SearchScreen} from 'components/screens/SearchScreen';
import {notifications} from 'device/notifications';
import {StackRoutes} from 'routes';
import {useStore} from 'store/state';
import {colors} from 'theme/colors';

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME = {...DefaultTheme, colors: {...DefaultTheme.colors, primary: colors.accent, background: colors.page, card: colors.card, text: colors.text, border: colors.border}};
const KEEP_PAGE_TITLE = {enabled: false};

const Detail = withWatchpoint(DetailScreen);
const EditName = withWatchpoint(EditNameScreen);
const ChangeRiver = withWatchpoint(ChangeRiverScreen);
const Marker = withWatchpoint(MarkerScreen);
const Note = withWatchpoint(NoteScreen);
const Brief = withWatchpoint(BriefScreen);

export const Navigator = () => {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  const onReady = useCallback(() => setIsReady(true), []);

  useEffect(() => {
    // Popping back to an open Detail closes its editors, so two can never hold the same note.
    const openDetail = (id: string) => useStore.getState().watchpoints.get(id) && navigation.navigate('Detail', {id}, {pop: true});
    return isReady ? notifications.onTap(openDetail) : undefined;
  }, [isReady, navigation]);

  return (
    <NavigationContainer ref={navigation} theme={THEME} documentTitle={KEEP_PAGE_TITLE} onReady={onReady}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        {/* iOS 26 swipes back from anywhere on the screen, which would take over a drag on the ribbon. */}
        <Stack.Screen name="Detail" component={Detail} options={{fullScreenGestureEnabled: false}} />
        <Stack.Screen name="EditName" component={EditName} />
        <Stack.Screen name="ChangeRiver" component={ChangeRiver} />
        <Stack.Screen name="Marker" component={Marker} />
        <Stack.Screen name="Note" component={Note} />
        <Stack.Screen name="Brief" component={Brief} />
        <Stack.Screen name="ComparePicker" component={ComparePickerScreen} />
        <Stack.Screen name="Bands" component={BandsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
