export const DEV_API_PORT = 8000;

/** The development API runs on the same host as Metro. */
export function getDevApiUrl(metroHostname: string): string {
  return `http://${metroHostname}:${DEV_API_PORT}`;
}
