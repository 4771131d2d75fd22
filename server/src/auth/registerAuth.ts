import { registerChangePassword } from '../account/changePassword';
import type { Mailer } from '../account/mailer';
import { registerResetPassword } from '../account/resetPassword';
import type { ServerContext } from '../context';
import { createPageErrorHandler } from '../pages/page';
import { registerAuthorizeRoutes } from './authorizeRoutes';
import { deleteExpiredCredentials } from './expiry';
import { FormGuard } from './formGuard';
import {
  AUTHORIZE_PATH,
  CHANGE_PASSWORD_PATH,
  FORGOT_PASSWORD_PATH,
  RESET_PASSWORD_PATH,
} from './paths';
import { registerTokenRoutes } from './tokenRoutes';

/** Registers OAuth and the hosted pages: sign-in, sign-up, and changing or resetting a password. */
export function registerAuth(context: ServerContext, mailer: Mailer | undefined): void {
  const { clock, database, jobs, logger, router } = context;
  const guard = new FormGuard(database);
  registerTokenRoutes(context);
  registerAuthorizeRoutes(context, guard);
  registerChangePassword(context, guard);
  registerResetPassword(context, guard, mailer);
  router.use(
    [AUTHORIZE_PATH, CHANGE_PASSWORD_PATH, FORGOT_PASSWORD_PATH, RESET_PASSWORD_PATH],
    createPageErrorHandler(logger),
  );
  jobs.schedule('delete-expired-credentials', '37 * * * *', () =>
    deleteExpiredCredentials(database, clock.now()),
  );
}
