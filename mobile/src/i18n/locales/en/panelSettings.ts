export const panelSettings = {} as const;
