import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {MapContent} from '../domain/map/markerList';
import type {Target} from '../redux/slices/targetSlice';
import type {CodeTablesRoutes} from './CodeTablesNavigator';
import type {InfoRoutes} from './InfoNavigator';
import type {CoordinateToolRoutes} from './tools/coordinateToolScreens';
import type {ListingRoutes} from './tools/listingScreens';
import type {MultiCacheRoutes} from './tools/multiCacheScreens';
import type {PuzzleToolRoutes} from './tools/puzzleToolScreens';

export type ToolRouteName = keyof (CoordinateToolRoutes & PuzzleToolRoutes);

export type ToolsRoutes = {ToolList: undefined} & CoordinateToolRoutes &
  PuzzleToolRoutes &
  MultiCacheRoutes &
  ListingRoutes;

export type TabRoutes = {
  Location: undefined;
  Convert: undefined;
  CodeTables: NavigatorScreenParams<CodeTablesRoutes> | undefined;
  Tools: NavigatorScreenParams<ToolsRoutes> | undefined;
  Info: NavigatorScreenParams<InfoRoutes> | undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Map: MapContent;
  Compass: Target;
};

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

export type ToolsScreenProps<Name extends keyof ToolsRoutes> =
  NativeStackScreenProps<ToolsRoutes, Name>;
