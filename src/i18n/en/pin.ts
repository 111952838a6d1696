export const pinTexts = {} as const;
