export const sensorTest = {} as const;
