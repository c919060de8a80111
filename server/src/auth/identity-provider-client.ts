import * as oidc from 'openid-client';
import { z } from 'zod';
import type { IdentityProviderConfig } from '../institutions/institution-file';
import type { HousingCredential, Identity } from './identity';
import { IdentityProviderError } from './identity-provider-error';

/** Created for the authorization request and verified against its response. */
export interface AuthorizationChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
  /** Epoch milliseconds. */
  startedAt: number;
}

const textClaimSchema = z.string().min(1).optional().catch(undefined);

// Some providers send a single group as a string.
const groupsClaimSchema = z
  .union([z.array(z.string()), z.string().transform(group => [group])])
  .catch([]);

function toCredential(tokens: oidc.TokenEndpointResponse): HousingCredential {
  return {
    token: tokens.access_token,
    refreshToken: tokens.refresh_token,
    expiresAt: tokens.expires_in && Date.now() + tokens.expires_in * 1000,
  };
}

/** Serves one request. Every method rejects with `IdentityProviderError`. */
export class IdentityProviderClient {
  constructor(
    private readonly config: IdentityProviderConfig,
    private readonly signal: AbortSignal,
  ) {}

  createAuthorizationRequest(redirectUri: string) {
    return this.callProvider(async provider => {
      const checks: AuthorizationChecks = {
        state: oidc.randomState(),
        nonce: oidc.randomNonce(),
        codeVerifier: oidc.randomPKCECodeVerifier(),
        startedAt: Date.now(),
      };
      const url = oidc.buildAuthorizationUrl(provider, {
        ...this.config.authorizationParameters,
        redirect_uri: redirectUri,
        scope: this.config.scope,
        state: checks.state,
        nonce: checks.nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(
          checks.codeVerifier,
        ),
        code_challenge_method: 'S256',
        // Phones are shared: the previous user's provider session must not count.
        prompt: 'login',
        max_age: '0',
      });
      return { url, checks };
    });
  }

  completeAuthorization(callbackUrl: URL, checks: AuthorizationChecks) {
    return this.callProvider(async provider => {
      const tokens = await oidc.authorizationCodeGrant(provider, callbackUrl, {
        expectedState: checks.state,
        expectedNonce: checks.nonce,
        pkceCodeVerifier: checks.codeVerifier,
        // `auth_time` must follow `startedAt`; 0 would reject a slow second factor.
        maxAge: Math.ceil((Date.now() - checks.startedAt) / 1000),
      });
      // With `expectedNonce`, a response without an ID token has already failed.
      const claims = tokens.claims() as oidc.IDToken;
      const userInfo =
        this.config.usernameClaim in claims
          ? {}
          : await oidc.fetchUserInfo(provider, tokens.access_token, claims.sub);
      return {
        identity: this.toIdentity({ ...userInfo, ...claims }),
        credential: toCredential(tokens),
      };
    });
  }

  refreshCredential(refreshToken: string): Promise<HousingCredential> {
    return this.callProvider(async provider => {
      const tokens = await oidc.refreshTokenGrant(provider, refreshToken);
      // A provider that does not rotate refresh tokens omits `refresh_token`.
      return {
        ...toCredential(tokens),
        refreshToken: tokens.refresh_token ?? refreshToken,
      };
    });
  }

  private toIdentity(claims: oidc.IDToken): Identity {
    const { usernameClaim, groupsClaim } = this.config;
    const username = textClaimSchema.parse(claims[usernameClaim]);
    if (!username) {
      throw new Error(`usernameClaim "${usernameClaim}" was not released`);
    }
    return {
      subject: claims.sub,
      username,
      displayName: textClaimSchema.parse(claims.name) ?? username,
      groups: groupsClaimSchema.parse(claims[groupsClaim]),
    };
  }

  private discoverProvider(): Promise<oidc.Configuration> {
    const { clientId, clientSecret, clientAuthMethod } = this.config;
    const issuer = new URL(this.config.issuer);
    const clientAuth =
      clientAuthMethod === 'client_secret_post'
        ? oidc.ClientSecretPost(clientSecret)
        : oidc.ClientSecretBasic(clientSecret);
    return oidc.discovery(issuer, clientId, undefined, clientAuth, {
      [oidc.customFetch]: (url, options) =>
        fetch(url, { ...options, signal: this.signal } as RequestInit),
      // The institution schema allows an HTTP issuer only on loopback.
      execute: issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
    });
  }

  private async callProvider<Result>(
    operation: (provider: oidc.Configuration) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await operation(await this.discoverProvider());
    } catch (error) {
      throw new IdentityProviderError(error);
    }
  }
}
