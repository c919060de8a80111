import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { z } from 'zod';
import { STARREZ_TOKENS } from '../housing/starrez/tokens';
import { DEV_INSTITUTIONS, type InstitutionId } from '../institutions';
import { TEST_LOGINS, TEST_PASSWORD } from '../test-logins';
import { getBarcode, renderCard } from './render-card';
import {
  CARDHOLDERS,
  getCardPath,
  SAMPLE_CARD_IDS,
  type CardId,
} from './sample-cards';
import { templates } from './templates';

const STATIC_DIRECTORY = fileURLToPath(new URL('static', import.meta.url));
const FONT_DIRECTORY = fileURLToPath(
  new URL('../../src/assets/fonts', import.meta.url),
);
const DECODER_DIRECTORY = dirname(
  fileURLToPath(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')),
);

const cardParametersSchema = z.object({
  institutionId: z.enum(Object.keys(DEV_INSTITUTIONS) as InstitutionId[]),
  cardId: z.enum(Object.keys(CARDHOLDERS) as CardId[]),
});

function renderPage(): string {
  return templates.render('page', {
    institutionIds: Object.keys(DEV_INSTITUTIONS),
    cardIds: SAMPLE_CARD_IDS,
    cardholders: CARDHOLDERS,
    getBarcode,
    getCardPath,
    logins: TEST_LOGINS,
    password: TEST_PASSWORD,
    starRezTokens: STARREZ_TOKENS,
  });
}

/** Serves the page around the app at `/`, and what it and the stand-ins load under `/preview`. */
export function createControlsRouter(
  expireSessions: () => Promise<unknown>,
): Router {
  return Router()
    .get('/', (_request, response) => {
      response.send(renderPage());
    })
    .get(
      '/preview/cards/:institutionId/:cardId',
      async (request, response, next) => {
        const { data } = cardParametersSchema.safeParse(request.params);
        if (!data) {
          next();
          return;
        }
        const svg = await renderCard(
          data.institutionId,
          CARDHOLDERS[data.cardId],
        );
        response.type('svg').send(svg);
      },
    )
    .delete('/preview/sessions', async (_request, response) => {
      await expireSessions();
      response.sendStatus(204);
    })
    .use('/preview', express.static(STATIC_DIRECTORY))
    .use('/preview', express.static(DECODER_DIRECTORY))
    .use('/preview/fonts', express.static(FONT_DIRECTORY));
}
