export const coordinateTools = {} as const;
