import type {ReactElement} from 'react';
import {ToolListScreen} from '../screens/ToolListScreen';
import {COORDINATE_TOOL_SCREENS} from './tools/coordinateToolScreens';
import {LISTING_SCREENS} from './tools/listingScreens';
import {MULTI_CACHE_SCREENS} from './tools/multiCacheScreens';
import {PUZZLE_TOOL_SCREENS} from './tools/puzzleToolScreens';
import {ToolsStack} from './tools/ToolsStack';

export function ToolsNavigator(): ReactElement {
  return (
    <ToolsStack.Navigator screenOptions={{headerShown: false}}>
      <ToolsStack.Screen name="ToolList" component={ToolListScreen} />
      {COORDINATE_TOOL_SCREENS}
      {PUZZLE_TOOL_SCREENS}
      {MULTI_CACHE_SCREENS}
      {LISTING_SCREENS}
    </ToolsStack.Navigator>
  );
}
