export const plantTexts = {} as const;
