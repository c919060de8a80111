function createErrorHandler(status, code) {
  return route =>
    route.fulfill({ status, json: { error: { code, message: '' } } });
}

const HANDLERS = {
  loading: () => undefined,
  offline: route => route.abort(),
  empty: route => route.fulfill({ json: [] }),
  captivePortal: route => route.fulfill({ body: '<h1>Guest Wi-Fi</h1>' }),
  denied: createErrorHandler(403, 'forbidden'),
  removed: createErrorHandler(404, 'not_found'),
  error: createErrorHandler(502, 'upstream_error'),
};

/** Replaces the backend's response to the next request whose path starts with `pathPrefix`. */
export async function overrideResponse(
  page,
  pathPrefix,
  response: keyof typeof HANDLERS,
) {
  await page.route(
    url => url.pathname.startsWith(pathPrefix),
    HANDLERS[response],
    { times: 1 },
  );
}
