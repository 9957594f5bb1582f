import {NavigatorScreenParams} from '@react-navigation/native';
import {NativeStackNavigationProp, NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabRoutes = {
  Watchline: undefined;
  Compare: undefined;
  Settings: undefined;
};

type WatchpointParams = {id: string};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: undefined;
  /** An unsaved place has no id to look up, so its three fields travel with the route. */
  Review: {label: string; lat: number; lon: number};
  Detail: WatchpointParams;
  EditName: WatchpointParams;
  ChangeRiver: WatchpointParams;
  Marker: WatchpointParams;
  Note: WatchpointParams;
  Brief: WatchpointParams;
  ComparePicker: undefined;
  Bands: undefined;
  About: undefined;
};

type RoutesWith<Params> = {[Name in keyof StackRoutes]: StackRoutes[Name] extends Params ? Name : never}[keyof StackRoutes];
export type PlainRoute = RoutesWith<undefined>;
export type WatchpointRoute = RoutesWith<WatchpointParams>;

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;
export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
