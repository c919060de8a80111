import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { TEST_PASSWORD as testPassword } from '../test-logins';

export interface CampusBrand {
  name: string;
  /** Must have a contrast of 4.5 or more with white text. */
  brandColor: string;
}

interface SignInPageData {
  brand: CampusBrand;
  username: string;
  isRejected: boolean;
}

const eta = new Eta({
  views: fileURLToPath(new URL('views', import.meta.url)),
  cache: true,
});

export function renderSignInPage(data: SignInPageData): string {
  return eta.render('sign-in', { ...data, testPassword });
}

export function renderErrorPage(brand: CampusBrand, reason: string): string {
  return eta.render('error', { brand, reason, testPassword });
}
