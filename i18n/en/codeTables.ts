export const codeTables = {} as const;
