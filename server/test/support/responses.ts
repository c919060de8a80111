import type { RequestListener } from 'node:http';

/** Returns a listener that sends the same response to every request. */
export function createResponder(
  status: number,
  headers = {},
  body = '',
): RequestListener {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

export function getDistinctStatuses(responses: { status: number }[]) {
  return [...new Set(responses.map(({ status }) => status))];
}
