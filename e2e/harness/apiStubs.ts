import type { ApiErrorCode } from '@mynah/shared';
import type { Route } from 'playwright-core';
import type { AppSession } from './openApp';

async function interceptRequests(
  app: AppSession,
  pathname: string,
  handleRoute: (route: Route) => unknown,
): Promise<void> {
  await app.page.route((url) => url.origin === app.apiUrl && url.pathname === pathname, handleRoute);
}

export function stubResponse(app: AppSession, pathname: string, json: unknown, status = 200): Promise<void> {
  return interceptRequests(app, pathname, (route) =>
    route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

export function stubRefusal(app: AppSession, pathname: string, code: ApiErrorCode): Promise<void> {
  return stubResponse(app, pathname, { error: { code, message: code } }, 503);
}

/** Leaves requests unanswered, which holds a screen in its loading state. */
export function stallRequests(app: AppSession, pathname: string): Promise<void> {
  return interceptRequests(app, pathname, () => undefined);
}
