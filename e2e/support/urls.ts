export const SERVER_PORT = 8100;

/** Set both variables to test the servers of a running `npm run dev` instead of starting one. */
export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${SERVER_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? APP_URL;
