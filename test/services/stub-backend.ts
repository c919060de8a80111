import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createHttpResidentApi } from '../../src/services/api/http-resident-api';

/** A real HTTP server and an API client for it. It answers nothing until a response is set. */
export class StubBackend {
  server = createServer();
  requests = [];

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.server.address().port}`;
    this.context = { apiBaseUrl: this.url, accessToken: 'access-token' };
    this.api = createHttpResidentApi({
      backendUrl: this.url,
      isHttpAllowed: true,
    });
    return this;
  }

  stop() {
    this.server.close();
    this.server.closeAllConnections();
  }

  serveResponse(status, headers, body) {
    this.server.on('request', async (request, response) => {
      this.requests.push({
        method: request.method,
        url: request.url,
        authorization: request.headers.authorization,
        body: await text(request),
      });
      response.writeHead(status, headers).end(body);
    });
  }

  serveJson(body, status = 200) {
    const headers = { 'Content-Type': 'application/json' };
    this.serveResponse(status, headers, JSON.stringify(body));
  }
}
