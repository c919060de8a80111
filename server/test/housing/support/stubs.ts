import express from 'express';
import { STARREZ_BASE_PATH } from '../../../../dev/housing/starrez-simulator';
import { starRezSystem } from './housing-system';

export function createJsonStub(body, status = 200) {
  return express().use((_request, response) => {
    response.status(status).json(body);
  });
}

/** The StarRez simulator, with a fixed response to every select on `tableName`. */
export function createTableStub(tableName, body, status = 200) {
  return express()
    .use(
      `${STARREZ_BASE_PATH}/select/${tableName}`,
      createJsonStub(body, status),
    )
    .use(starRezSystem.createSimulator());
}

/** Appends each request to `requests`, then passes it to `listener`. */
export function recordRequests(listener, requests) {
  return express()
    .use(express.text({ type: 'text/xml' }), (request, _response, next) => {
      requests.push({ url: request.url, body: request.body });
      next();
    })
    .use(listener);
}
