import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

const OFFLINE_KEY = 'test.isOffline';

/**
 * Airplane mode for one phone. `context.setOffline` would also block the preview's own files, and
 * with them a restart, so only the API's requests and sockets are blocked.
 */
export async function controlConnectivity(context: BrowserContext, apiUrl: string) {
  const isApiUrl = (url: URL) => url.host === new URL(apiUrl).host;
  const openSockets = new Set<WebSocketRoute>();
  let isOffline = false;

  await context.addInitScript((key) => {
    Object.defineProperty(navigator, 'onLine', { get: () => localStorage.getItem(key) !== 'true' });
  }, OFFLINE_KEY);

  await context.routeWebSocket(isApiUrl, async (socket) => {
    if (isOffline) return socket.close();
    openSockets.add(socket).add(socket.connectToServer());
  });

  async function setOffline(page: Page, value: boolean): Promise<void> {
    isOffline = value;
    if (isOffline) {
      await context.route(isApiUrl, (route) => route.abort('internetdisconnected'));
      await Promise.all([...openSockets].map((socket) => socket.close()));
      openSockets.clear();
    } else {
      await context.unroute(isApiUrl);
    }
    await page.evaluate(
      ({ key, value }) => {
        localStorage.setItem(key, String(value));
        window.dispatchEvent(new Event(value ? 'offline' : 'online'));
      },
      { key: OFFLINE_KEY, value },
    );
  }

  return setOffline;
}
