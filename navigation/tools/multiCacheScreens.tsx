import {ToolsStack} from './ToolsStack';

export type MultiCacheRoutes = {};

export const MULTI_CACHE_SCREENS = <ToolsStack.Group>{null}</ToolsStack.Group>;
