export const MAP_RESOLUTIONS = ['low', 'normal', 'high'] as const;
export type MapResolution = (typeof MAP_RESOLUTIONS)[number];
