export const symbolSearch = {} as const;
