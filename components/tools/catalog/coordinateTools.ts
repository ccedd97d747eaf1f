import type {ToolMetadata} from './ToolMetadata';

export const COORDINATE_TOOLS: ToolMetadata[] = [];
