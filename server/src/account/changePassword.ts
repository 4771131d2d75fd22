import { endpoints } from '@tinwire/protocol';
import type { Request, Response } from 'express';
import { createFields } from '../auth/fields';
import type { FormGuard } from '../auth/formGuard';
import { CHANGE_PASSWORD_PATH, FORGOT_PASSWORD_PATH } from '../auth/paths';
import type { ServerContext } from '../context';
import { parseForm, parseFormBody, renderForm, type FormErrors } from '../pages/form';
import { html } from '../pages/html';
import { getPageTexts } from '../pages/locale';
import { buildPageLink, sendPage } from '../pages/page';
import { findPasswordLink, issuePasswordLink } from './passwordLinks';
import { getUser } from './queries';
import { replacePassword } from './replacePassword';

function getFields(request: Request) {
  const texts = getPageTexts(request);
  const { email, password, newPassword } = createFields(texts);
  return { email, password: { ...password, label: texts.labels.currentPassword }, newPassword };
}

function sendFormPage(
  response: Response,
  { email, errors }: { email?: string; errors?: FormErrors },
) {
  const request = response.req;
  const { changePassword, signIn } = getPageTexts(request);
  const forgotPasswordLink = buildPageLink(request, FORGOT_PASSWORD_PATH, { token: null });
  sendPage(response, {
    ...changePassword,
    content: renderForm(request, {
      fields: getFields(request),
      submitLabel: changePassword.submit,
      initialValues: { email },
      errors,
      footer: html`<a href="${forgotPasswordLink}">${signIn.forgotPassword}</a>`,
    }),
  });
}

/** The page asks for the current password. Its link only tells which session stays signed in. */
export function registerChangePassword(context: ServerContext, guard: FormGuard): void {
  const { api, database, router } = context;

  api.register(endpoints.createPasswordLink, async ({ userId, sessionId }) => {
    const user = await getUser(database, userId);
    return { url: await issuePasswordLink(context, { purpose: 'change', user, sessionId }) };
  });

  router.get(CHANGE_PASSWORD_PATH, async (request, response) => {
    const link = await findPasswordLink(context, 'change', request.query.token);
    sendFormPage(response, { email: link?.email });
  });

  router.post(CHANGE_PASSWORD_PATH, parseFormBody, async (request, response) => {
    const form = parseForm(request, getFields(request));
    if (form.errors) return sendFormPage(response.status(400), form);
    const { user, errors } = await guard.verifyCredentials(response, form.values);
    if (errors) return sendFormPage(response, { errors });

    const link = await findPasswordLink(context, 'change', request.query.token);
    await replacePassword(context, user.id, form.values.newPassword, link?.sessionId);
    sendPage(response, { ...getPageTexts(request).notices.passwordChanged, symbol: 'success' });
  });
}
