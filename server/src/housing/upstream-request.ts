import { addAbortListener } from 'node:events';
import { Agent, request, type Dispatcher } from 'undici';
import { HousingError } from './housing-error';

const MAX_RESPONSE_BYTES = 8 * 1024 * 1024;

// The agent has one connection pool per origin, so a stalled housing system
// cannot delay another. It follows no redirects.
const dispatcher = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES });

interface UpstreamRequest {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface UpstreamResponse {
  status: number;
  headers: Dispatcher.ResponseData['headers'];
  body: Buffer;
}

function createTimeoutError(): HousingError {
  return new HousingError(
    'upstream_timeout',
    'Housing system did not respond before the deadline',
  );
}

function createTransportError(error: NodeJS.ErrnoException): HousingError {
  return new HousingError(
    'upstream_error',
    `Housing system request failed with ${error.code ?? error.name}`,
  );
}

async function readResponse(
  url: string,
  options: UpstreamRequest,
): Promise<UpstreamResponse> {
  const response = await request(url, { ...options, dispatcher });
  return {
    status: response.statusCode,
    headers: response.headers,
    body: Buffer.from(await response.body.arrayBuffer()),
  };
}

/** Resolves for any HTTP status, once the whole body has arrived. */
export function sendUpstreamRequest(
  url: string,
  options: UpstreamRequest,
): Promise<UpstreamResponse> {
  return new Promise((resolve, reject) => {
    // undici does not act on `signal` until the TCP and TLS handshakes finish.
    const abortListener = addAbortListener(options.signal, () =>
      reject(createTimeoutError()),
    );
    void readResponse(url, options)
      .then(resolve, error => reject(createTransportError(error)))
      .finally(() => abortListener[Symbol.dispose]());
  });
}
