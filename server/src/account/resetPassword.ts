import type { FormGuard } from '../auth/formGuard';
import { FORGOT_PASSWORD_PATH, RESET_PASSWORD_PATH } from '../auth/paths';
import type { ServerContext } from '../context';
import { RateLimiter } from '../database/rateLimiter';
import { RESET_EMAIL_LIMIT } from '../limits';
import { parseForm, parseFormBody } from '../pages/form';
import { getPageTexts, PAGE_TEXTS } from '../pages/locale';
import { sendPage } from '../pages/page';
import type { Mailer } from './mailer';
import { findPasswordLink, issuePasswordLink } from './passwordLinks';
import { findUser, findUserByEmail } from './queries';
import { replacePassword } from './replacePassword';
import {
  getForgotPasswordFields,
  getResetPasswordFields,
  sendForgotPasswordPage,
  sendLinkExpiredPage,
  sendLinkSentPage,
  sendResetPasswordPage,
  sendResetUnavailablePage,
} from './resetPasswordPages';

/** With the job queue's backoff, these attempts span about half an hour. */
const MAX_SEND_ATTEMPTS = 8;

async function sendResetEmail(context: ServerContext, mailer: Mailer, userId: string) {
  const user = await findUser(context.database, userId);
  if (!user) return;
  const link = await issuePasswordLink(context, { purpose: 'reset', user });
  const { subject, instruction, disclaimer } = PAGE_TEXTS[user.locale].resetEmail;
  await mailer.sendMail({
    to: user.email,
    subject,
    text: [instruction, link, disclaimer].join('\n\n'),
  });
}

/** The answer is the same whether or not the address has an account. */
function registerForgotPassword(context: ServerContext, guard: FormGuard, mailer: Mailer): void {
  const { database, jobs, router } = context;
  const emailLimiter = new RateLimiter(database, 'reset-email', RESET_EMAIL_LIMIT);
  const emailJob = jobs.define<{ userId: string }>('send-reset-email', ({ userId }) =>
    sendResetEmail(context, mailer, userId),
  );

  router.get(FORGOT_PASSWORD_PATH, (_request, response) => sendForgotPasswordPage(response));

  router.post(FORGOT_PASSWORD_PATH, parseFormBody, async (request, response) => {
    const form = parseForm(request, getForgotPasswordFields(request));
    if (form.errors) return sendForgotPasswordPage(response.status(400), form.errors);
    const errors = await guard.limitAddress(response);
    if (errors) return sendForgotPasswordPage(response, errors);

    const { isAllowed } = await emailLimiter.consume(form.values.email);
    const user = await findUserByEmail(database, form.values.email);
    if (isAllowed && user) {
      const options = { key: `send-reset-email:${user.id}`, maxAttempts: MAX_SEND_ATTEMPTS };
      await emailJob.enqueue(database, { userId: user.id }, options);
    }
    sendLinkSentPage(response);
  });
}

export function registerResetPassword(context: ServerContext, guard: FormGuard, mailer?: Mailer) {
  const { router } = context;
  if (mailer) registerForgotPassword(context, guard, mailer);
  else router.all(FORGOT_PASSWORD_PATH, (_request, response) => sendResetUnavailablePage(response));

  router.get(RESET_PASSWORD_PATH, async (request, response) => {
    const link = await findPasswordLink(context, 'reset', request.query.token);
    if (link) sendResetPasswordPage(response);
    else sendLinkExpiredPage(response);
  });

  router.post(RESET_PASSWORD_PATH, parseFormBody, async (request, response) => {
    const link = await findPasswordLink(context, 'reset', request.query.token);
    if (!link) return sendLinkExpiredPage(response);
    const form = parseForm(request, getResetPasswordFields(request));
    if (form.errors) return sendResetPasswordPage(response.status(400), form.errors);

    await replacePassword(context, link.userId, form.values.password);
    sendPage(response, { ...getPageTexts(request).notices.passwordChanged, symbol: 'success' });
  });
}
