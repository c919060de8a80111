import { generateKeyPair, randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { Provider, type KoaContextWithOIDC } from 'oidc-provider';
import { findAccount } from './accounts';
import { MemoryAdapter } from './memory-adapter';
import { renderErrorPage, type CampusBrand } from './pages';

export const CLIENT_CREDENTIALS = {
  clientId: 'foyer',
  clientSecret: 'foyer-dev-client-secret',
};

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

interface IdentityProviderOptions {
  issuer: string;
  backendUrl: string;
  brand: CampusBrand;
}

// On Node 20, exporting a key from generateKeyPairSync can deadlock with garbage collection.
const { privateKey } = await promisify(generateKeyPair)('rsa', {
  modulusLength: 2048,
});

/** Foyer is a first-party client of the campus, so there is no consent page. */
async function createGrant({ oidc }: KoaContextWithOIDC) {
  const grant = new oidc.provider.Grant({
    clientId: CLIENT_CREDENTIALS.clientId,
    accountId: oidc.session?.accountId,
  });
  grant.addOIDCScope('openid profile');
  await grant.save();
  return grant;
}

export function createIdentityProvider({
  issuer,
  backendUrl,
  brand,
}: IdentityProviderOptions): Provider {
  return new Provider(issuer, {
    adapter: MemoryAdapter,
    clients: [
      {
        client_id: CLIENT_CREDENTIALS.clientId,
        client_secret: CLIENT_CREDENTIALS.clientSecret,
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: [`${backendUrl}/auth/oidc/callback`],
      },
    ],
    claims: { profile: ['name', 'preferred_username', 'groups'] },
    conformIdTokenClaims: false,
    cookies: { keys: [randomBytes(32).toString('base64')] },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    features: {
      devInteractions: { enabled: false },
      rpInitiatedLogout: { enabled: false },
    },
    findAccount,
    loadExistingGrant: createGrant,
    issueRefreshToken: () => true,
    rotateRefreshToken: true,
    expiresWithSession: () => false,
    renderError: (context, { error, error_description: description }) => {
      context.body = renderErrorPage(brand, description ?? error);
    },
    ttl: {
      AccessToken: HOUR_SECONDS,
      IdToken: HOUR_SECONDS,
      Interaction: HOUR_SECONDS,
      Grant: DAY_SECONDS,
      RefreshToken: DAY_SECONDS,
      Session: DAY_SECONDS,
    },
  });
}
