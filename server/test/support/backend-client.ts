import type { SessionResponse } from '@foyer/core';

/** Calls the backend with the bearer token of `session`, if there is one. */
export class BackendClient {
  constructor(
    private readonly backendUrl: string,
    readonly session?: Partial<SessionResponse>,
  ) {}

  /** Returns a client that sends the same token to another instance. */
  connectTo(backendUrl: string) {
    return new BackendClient(backendUrl, this.session);
  }

  get(path: string) {
    return this.sendRequest('GET', path);
  }

  delete(path: string) {
    return this.sendRequest('DELETE', path);
  }

  post(path: string, body: string) {
    return this.sendRequest('POST', path, body);
  }

  private async sendRequest(method: string, path: string, body?: string) {
    const response = await fetch(this.backendUrl + path, {
      method,
      body,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(this.session && {
          Authorization: `Bearer ${this.session.accessToken}`,
        }),
      },
    });
    const { status, headers } = response;
    const isJson = headers.get('content-type')?.includes('json');
    return {
      status,
      headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }
}
