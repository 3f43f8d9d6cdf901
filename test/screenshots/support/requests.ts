import type { Page, Route } from '@playwright/test';

type Restore = () => Promise<void>;

async function interceptRequests(
  page: Page,
  pathname: RegExp,
  handleRoute: (route: Route) => Promise<void>,
): Promise<Restore> {
  const previewOrigin = new URL(process.env.PREVIEW_URL!).origin;
  const matchesUrl = (url: URL) => url.origin !== previewOrigin && pathname.test(url.pathname);
  await page.route(matchesUrl, handleRoute);
  return () => page.unroute(matchesUrl, handleRoute);
}

/** Leaves API requests to `pathname` unanswered until the returned function is called. */
export async function holdRequests(page: Page, pathname: RegExp): Promise<Restore> {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await interceptRequests(page, pathname, (route) => released.then(() => route.fallback()));
  return async () => release();
}

/** Answers API requests to `pathname` with a server error until the returned function is called. */
export function failRequests(page: Page, pathname: RegExp): Promise<Restore> {
  return interceptRequests(page, pathname, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' }, json: {} }),
  );
}
