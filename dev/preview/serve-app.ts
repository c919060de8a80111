import express, { Router, type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

const METRO_PATH_PATTERN =
  /^\/(app|assets|_expo|hot|message|symbolicate)(\/|$)|\.(bundle|map)$/;

/** Serves the app at `/app` from the Metro server on `metroPort`, with Fast Refresh. */
export function serveFromMetro(metroPort: number): RequestHandler {
  return createProxyMiddleware({
    target: `http://localhost:${metroPort}`,
    pathFilter: path => METRO_PATH_PATTERN.test(path),
    ws: true,
  });
}

/** Serves the app at `/app` from the output of `exportPreview`. */
export function serveFromExport(outputDirectory: string): RequestHandler {
  return Router()
    .get('/app', (_request, response) => {
      response.sendFile('index.html', { root: outputDirectory });
    })
    .use('/_expo', express.static(`${outputDirectory}/_expo`))
    .use('/assets', express.static(`${outputDirectory}/assets`));
}
