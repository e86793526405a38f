export const APP_PORT = Number(process.env.PORT ?? 8181);
export const API_PORT = APP_PORT + 1;

export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://localhost:${API_PORT}`;
export const LEAGUE_SITE_URL = `http://localhost:${APP_PORT + 2}`;
