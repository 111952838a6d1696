export const actionsTexts = {} as const;
