import {DistanceBearingScreen} from '../../screens/tools/DistanceBearingScreen';
import {IntersectionScreen} from '../../screens/tools/IntersectionScreen';
import {MidpointScreen} from '../../screens/tools/MidpointScreen';
import {ProjectionScreen} from '../../screens/tools/ProjectionScreen';
import {ReverseWherigoScreen} from '../../screens/tools/ReverseWherigoScreen';
import {ToolsStack} from './ToolsStack';

export type CoordinateToolRoutes = {
  Projection: undefined;
  DistanceBearing: undefined;
  Midpoint: undefined;
  Intersection: undefined;
  ReverseWherigo: undefined;
};

export const COORDINATE_TOOL_SCREENS = (
  <ToolsStack.Group>
    <ToolsStack.Screen name="Projection" component={ProjectionScreen} />
    <ToolsStack.Screen
      name="DistanceBearing"
      component={DistanceBearingScreen}
    />
    <ToolsStack.Screen name="Midpoint" component={MidpointScreen} />
    <ToolsStack.Screen name="Intersection" component={IntersectionScreen} />
    <ToolsStack.Screen name="ReverseWherigo" component={ReverseWherigoScreen} />
  </ToolsStack.Group>
);
