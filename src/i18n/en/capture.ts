export const captureTexts = {} as const;
