import type { Request, Response } from 'express';
import type { AppContext } from '../../app-context';
import { ApiError } from '../../http/api-error';
import {
  findTransaction,
  type SignInTransaction,
} from './transaction-repository';

function getCookieSettings({ publicUrl }: AppContext) {
  const secure = publicUrl.startsWith('https:');
  // The prefix stops other subdomains of the campus from setting the cookie.
  return { name: `${secure ? '__Host-' : ''}foyer-sign-in`, secure };
}

export function setTransactionCookie(
  context: AppContext,
  response: Response,
  token: string,
): void {
  const { name, secure } = getCookieSettings(context);
  response.cookie(name, token, { httpOnly: true, sameSite: 'lax', secure });
}

export async function loadTransaction(
  context: AppContext,
  request: Request,
): Promise<SignInTransaction> {
  const token: unknown = request.cookies[getCookieSettings(context).name];
  const transaction =
    typeof token === 'string' &&
    (await findTransaction(context.database, token));
  if (!transaction) {
    throw new ApiError(
      'forbidden',
      'Sign-in transaction is missing or expired',
    );
  }
  return transaction;
}
