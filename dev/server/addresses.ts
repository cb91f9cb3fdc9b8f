/** Loopback, unless DEV_HOST names one of this machine's other addresses. */
export const HOST = process.env.DEV_HOST ?? 'localhost';
export const PORT = Number(process.env.PORT ?? 3000);
export const APP_PORT = Number(process.env.APP_PORT ?? 8081);
export const SERVER_URL = `http://${HOST}:${PORT}`;
export const APP_URL = process.env.APP_URL ?? `http://${HOST}:${APP_PORT}`;
