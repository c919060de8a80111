import type { Provider } from 'oidc-provider';

/**
 * Moves the one endpoint that a browser opens to `hostname`. The backend
 * accepts plain HTTP only on loopback, so its own endpoints stay there.
 */
export function setAuthorizationHost(provider: Provider, hostname: string) {
  provider.use(async (context, next) => {
    await next();
    if (context.path === '/.well-known/openid-configuration') {
      const metadata = context.body as { authorization_endpoint: string };
      const endpoint = new URL(metadata.authorization_endpoint);
      endpoint.hostname = hostname;
      metadata.authorization_endpoint = endpoint.href;
    }
  });
}
