export const evaluationTexts = {} as const;
