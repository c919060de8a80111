import { createRestSimulator } from '../../../../dev/housing/rest-simulator';
import {
  createStarRezConfig,
  createStarRezSimulator,
} from '../../../../dev/housing/starrez-simulator';
import { STARREZ_TOKENS } from '../../../../dev/housing/starrez/tokens';
import { createCampus } from '../../../../dev/seed/create-campus';
import { startHttpServer } from '../../../../dev/stack/http-server';
import { TEST_LOGINS } from '../../../../dev/test-logins';
import { createHousingAdapter } from '../../../src/housing/create-housing-adapter';
import { housingConfigSchema } from '../../../src/housing/housing-config';
import { getToday } from '../../../src/housing/today';

const TIME_ZONE = 'America/Chicago';

export const today = getToday(TIME_ZONE);

export const campus = createCampus({ residentCount: 200, today });

export const restSystem = {
  name: 'rest',
  createSimulator: (options = {}) =>
    createRestSimulator({
      campus,
      resolveUsername: accessToken => accessToken.replace('token-', ''),
      ...options,
    }),
  createConfig: baseUrl => ({ adapter: 'rest', baseUrl }),
  getCredential: username => `token-${username}`,
};

export const starRezSystem = {
  name: 'starrez',
  createSimulator: (options = {}) =>
    createStarRezSimulator({ campus, ...options }),
  createConfig: createStarRezConfig,
  getCredential: username => STARREZ_TOKENS[username],
};

export const HOUSING_SYSTEMS = [restSystem, starRezSystem];

/** Serves `listener` until the test ends, and returns an adapter that calls it. */
export async function connectAdapter(
  testContext,
  system,
  {
    listener = system.createSimulator(),
    login = 'director',
    user = {},
    config = {},
  } = {},
) {
  const server = await startHttpServer({ listener });
  testContext.after(server.stop);
  const { groups } = TEST_LOGINS.find(({ username }) => username === login);
  return createHousingAdapter({
    config: housingConfigSchema.parse({
      ...system.createConfig(server.url),
      ...config,
    }),
    timeZone: TIME_ZONE,
    user: {
      username: login,
      credential: system.getCredential(login),
      groups,
      ...user,
    },
    signal: new AbortController().signal,
  });
}

export function getEntryIds(residents) {
  return residents.map(({ entryId }) => entryId).sort();
}
