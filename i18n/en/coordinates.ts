export const coordinates = {} as const;
