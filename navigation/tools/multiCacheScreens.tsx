import type {CompositeNavigationProp} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {VariableName} from '../../domain/multiCache/variables';
import {MissingValuesScreen} from '../../screens/multiCache/MissingValuesScreen';
import {ProjectListScreen} from '../../screens/multiCache/ProjectListScreen';
import {ProjectScreen} from '../../screens/multiCache/ProjectScreen';
import {StageScreen} from '../../screens/multiCache/StageScreen';
import {VariableScreen} from '../../screens/multiCache/VariableScreen';
import type {RootNavigation, ToolsRoutes} from '../routes';
import {EDGE_SWIPE_OPTIONS} from '../screenOptions';
import {ToolsStack} from './ToolsStack';

export type MultiCacheRoutes = {
  MultiCacheList: undefined;
  MultiCacheProject: {projectId: string};
  MultiCacheStage: {projectId: string; stageId: string};
  MultiCacheVariable: {projectId: string; name: VariableName};
  /** Without `stageId`, the search is for the final. */
  MissingValues: {projectId: string; stageId?: string};
};

export type MultiCacheNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<ToolsRoutes>,
  RootNavigation
>;

export const MULTI_CACHE_SCREENS = (
  <ToolsStack.Group>
    <ToolsStack.Screen
      name="MultiCacheList"
      getComponent={() => ProjectListScreen}
      options={EDGE_SWIPE_OPTIONS}
    />
    <ToolsStack.Screen
      name="MultiCacheProject"
      getComponent={() => ProjectScreen}
    />
    <ToolsStack.Screen
      name="MultiCacheStage"
      getComponent={() => StageScreen}
    />
    <ToolsStack.Screen
      name="MultiCacheVariable"
      getComponent={() => VariableScreen}
    />
    <ToolsStack.Screen
      name="MissingValues"
      getComponent={() => MissingValuesScreen}
    />
  </ToolsStack.Group>
);
