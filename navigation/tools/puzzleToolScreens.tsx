import {ToolsStack} from './ToolsStack';

export type PuzzleToolRoutes = {};

export const PUZZLE_TOOL_SCREENS = <ToolsStack.Group>{null}</ToolsStack.Group>;
