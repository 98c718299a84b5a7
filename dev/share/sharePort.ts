/** The share server runs beside the app, so that one web build works on any port. */
export const sharePortFor = (appPort: number): number => appPort + 1;
