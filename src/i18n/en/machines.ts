export const machinesTexts = {} as const;
