import { Eta } from 'eta';
import type { Response } from 'express';
import { VIEWS_DIRECTORY } from '../paths';

const eta = new Eta({ views: VIEWS_DIRECTORY, cache: true });

export function sendPage(
  response: Response,
  viewName: 'link' | 'complete' | 'error',
  data: object,
): void {
  response.type('html').send(eta.render(viewName, data));
}
