import { sortByName, type Institution } from '@foyer/core';
import { Router, type RequestHandler } from 'express';
import type { AppContext } from '../app-context';
import {
  listInstitutions,
  type InstitutionSettings,
} from './institution-repository';

function toPublicInstitution(
  settings: InstitutionSettings,
  publicUrl: string,
): Institution {
  return {
    id: settings.id,
    name: settings.name,
    signInUrl: `${publicUrl}/auth/authorize/${settings.id}`,
    apiBaseUrl: publicUrl,
    studentNumberPattern: settings.studentNumberPattern,
    nicknameSetEnabled: settings.nicknameSetEnabled,
    barcodeFormats: settings.barcodeFormats,
    ageThresholds: settings.ageThresholds,
  };
}

export function createInstitutionRouter(
  { database, publicUrl }: AppContext,
  limitByAddress: RequestHandler,
): Router {
  const router = Router();

  router.get('/institutions', limitByAddress, async (_request, response) => {
    const institutions = (await listInstitutions(database))
      .filter(({ isEnabled }) => isEnabled)
      .map(({ settings }) => toPublicInstitution(settings, publicUrl));
    response.json(sortByName(institutions));
  });

  return router;
}
