export const E2E_PORT = Number(process.env.APP_PORT ?? 8181);
