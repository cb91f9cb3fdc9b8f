import type { Phone } from './phone';

/** Asked for beside whatever screen is open. The phone keeps their last answers. */
const IN_BACKGROUND = /^\/v1\/(sync|accounts\/session|premium|rates)/;

/** From now on, collects the routes that screens read from the server. */
export function routesRead({ page }: Phone) {
  const routes = new Set<string>();
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    const isRead = request.method() === 'GET' && pathname.startsWith('/v1/');
    if (isRead && !IN_BACKGROUND.test(pathname)) routes.add(pathname);
  });
  return routes;
}

export const failServer = ({ page, backend }: Phone) =>
  page.route(`${backend.url}/v1/**`, (route) => route.fulfill({ status: 500, json: {} }));
