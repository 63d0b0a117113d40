export const wird = {} as const;
