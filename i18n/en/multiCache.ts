export const multiCache = {} as const;
