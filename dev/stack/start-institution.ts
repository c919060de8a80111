import { getToday } from '@foyer/server/housing/today';
import { institutionFileSchema } from '@foyer/server/institutions/institution-file';
import type { Provider } from 'oidc-provider';
import { createRestSimulator } from '../housing/rest-simulator';
import {
  createStarRezConfig,
  createStarRezSimulator,
} from '../housing/starrez-simulator';
import { resolveUsername } from '../identity-provider/accounts';
import { setAuthorizationHost } from '../identity-provider/authorization-host';
import {
  CLIENT_CREDENTIALS,
  createIdentityProvider,
} from '../identity-provider/create-identity-provider';
import { createSignInApp } from '../identity-provider/create-sign-in-app';
import { DEV_INSTITUTIONS, type InstitutionId } from '../institutions';
import { createCampus } from '../seed/create-campus';
import { startHttpServer } from './http-server';
import { getPublicBinding, type StackContext } from './stack-options';

async function startIdentityProvider(
  context: StackContext,
  id: InstitutionId,
  backendUrl: string,
): Promise<Provider> {
  const { settings, brandColor, portOffset } = DEV_INSTITUTIONS[id];
  const binding = getPublicBinding(context, portOffset);
  const { server, url, stop } = await startHttpServer(binding);
  context.cleanups.push(stop);

  const brand = { name: settings.name, brandColor };
  const provider = createIdentityProvider({ issuer: url, backendUrl, brand });
  if (context.devHost) {
    setAuthorizationHost(provider, context.devHost);
  }
  server.on('request', createSignInApp(provider, brand));
  return provider;
}

async function startHousingSystem(
  { campuses, cleanups, wrapSimulator }: StackContext,
  id: InstitutionId,
  provider: Provider,
) {
  const { adapter, campusOptions, settings } = DEV_INSTITUTIONS[id];
  const campus =
    campuses?.[id] ??
    createCampus({ ...campusOptions, today: getToday(settings.timeZone) });
  const simulator =
    adapter === 'starrez'
      ? createStarRezSimulator({ campus })
      : createRestSimulator({
          campus,
          resolveUsername: token => resolveUsername(provider, token),
        });

  const listener = wrapSimulator?.(simulator, id) ?? simulator;
  const { url, stop } = await startHttpServer({ listener });
  cleanups.push(stop);

  const housing =
    adapter === 'starrez'
      ? createStarRezConfig(url)
      : { adapter, baseUrl: url };
  return { campus, housing };
}

/** Starts the identity provider and the housing simulator of the institution `id`. */
export async function startInstitution(
  context: StackContext,
  id: InstitutionId,
  backendUrl: string,
) {
  const provider = await startIdentityProvider(context, id, backendUrl);
  const { campus, housing } = await startHousingSystem(context, id, provider);
  const definition = {
    id,
    ...DEV_INSTITUTIONS[id].settings,
    identityProvider: { issuer: provider.issuer, ...CLIENT_CREDENTIALS },
    housing,
  };
  return {
    campus,
    housingUrl: housing.baseUrl,
    identityProvider: provider,
    definition: institutionFileSchema.parse(definition),
  };
}
