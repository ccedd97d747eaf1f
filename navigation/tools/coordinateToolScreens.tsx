import {ToolsStack} from './ToolsStack';

export type CoordinateToolRoutes = {};

export const COORDINATE_TOOL_SCREENS = (
  <ToolsStack.Group>{null}</ToolsStack.Group>
);
