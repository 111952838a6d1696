export const breakdownsTexts = {} as const;
