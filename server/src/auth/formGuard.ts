import type { Response } from 'express';
import { findUserByEmail, type UserWithPassword } from '../account/queries';
import type { Database } from '../database/database';
import { RateLimiter } from '../database/rateLimiter';
import {
  FORM_LIMIT_PER_ADDRESS,
  SIGN_IN_LIMIT_PER_EMAIL,
  SIGN_IN_LIMIT_PER_EMAIL_AND_ADDRESS,
} from '../limits';
import type { FormErrors } from '../pages/form';
import { getPageTexts } from '../pages/locale';
import { MINUTE_MS, SECOND_MS } from '../runtime/clock';
import { getClientNetwork } from './clientNetwork';
import { verifyPassword } from './passwords';

type CredentialResult =
  { user: UserWithPassword; errors?: never } | { user?: never; errors: FormErrors };

async function consumeAttempt(response: Response, limiter: RateLimiter, key: string) {
  const { isAllowed, retryAfterMs } = await limiter.consume(key);
  if (isAllowed) return undefined;
  response.status(429).set('Retry-After', String(Math.ceil(retryAfterMs / SECOND_MS)));
  const { errors } = getPageTexts(response.req);
  return { form: errors.tooManyAttempts(Math.ceil(retryAfterMs / MINUTE_MS)) };
}

/** Limits the attempts on hosted forms. A refusal sets the status of `response` and returns its text. */
export class FormGuard {
  private readonly addressLimiter: RateLimiter;
  private readonly emailLimiter: RateLimiter;
  private readonly emailAndAddressLimiter: RateLimiter;

  constructor(private readonly database: Database) {
    this.addressLimiter = new RateLimiter(database, 'address', FORM_LIMIT_PER_ADDRESS);
    this.emailLimiter = new RateLimiter(database, 'email', SIGN_IN_LIMIT_PER_EMAIL);
    this.emailAndAddressLimiter = new RateLimiter(
      database,
      'email-and-address',
      SIGN_IN_LIMIT_PER_EMAIL_AND_ADDRESS,
    );
  }

  limitAddress(response: Response): Promise<FormErrors | undefined> {
    return consumeAttempt(response, this.addressLimiter, getClientNetwork(response.req.ip));
  }

  /** The limits per address come first, so that one address cannot exhaust the limit per email. */
  async verifyCredentials(
    response: Response,
    { email, password }: { email: string; password: string },
  ): Promise<CredentialResult> {
    const emailAndAddress = `${email} ${getClientNetwork(response.req.ip)}`;
    const errors =
      (await this.limitAddress(response)) ??
      (await consumeAttempt(response, this.emailAndAddressLimiter, emailAndAddress)) ??
      (await consumeAttempt(response, this.emailLimiter, email));
    if (errors) return { errors };

    const user = await findUserByEmail(this.database, email);
    if (!(await verifyPassword(user?.passwordHash, password)) || !user) {
      response.status(400);
      return { errors: { form: getPageTexts(response.req).errors.wrongCredentials } };
    }
    await this.emailAndAddressLimiter.reset(emailAndAddress);
    await this.emailLimiter.reset(email);
    return { user };
  }
}
