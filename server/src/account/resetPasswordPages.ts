import type { Request, Response } from 'express';
import { createFields } from '../auth/fields';
import { AUTHORIZE_PATH, FORGOT_PASSWORD_PATH } from '../auth/paths';
import { renderForm, type FormErrors } from '../pages/form';
import { html } from '../pages/html';
import { getPageTexts } from '../pages/locale';
import { buildPageLink, sendPage } from '../pages/page';

/** Only a page that was reached from sign-in has an authorization request to return to. */
function renderSignInLink(request: Request) {
  const { back } = getPageTexts(request).signIn;
  const link = buildPageLink(request, AUTHORIZE_PATH);
  return 'client_id' in request.query && html`<a href="${link}">${back}</a>`;
}

export function getForgotPasswordFields(request: Request) {
  return { email: createFields(getPageTexts(request)).email };
}

export function getResetPasswordFields(request: Request) {
  return { password: createFields(getPageTexts(request)).newPassword };
}

export function sendForgotPasswordPage(response: Response, errors?: FormErrors): void {
  const request = response.req;
  const { forgotPassword } = getPageTexts(request);
  const fields = getForgotPasswordFields(request);
  sendPage(response, {
    ...forgotPassword,
    content: renderForm(request, { fields, submitLabel: forgotPassword.submit, errors }),
    footer: renderSignInLink(request),
  });
}

export function sendResetPasswordPage(response: Response, errors?: FormErrors): void {
  const request = response.req;
  const { resetPassword } = getPageTexts(request);
  const fields = getResetPasswordFields(request);
  sendPage(response, {
    ...resetPassword,
    content: renderForm(request, { fields, submitLabel: resetPassword.submit, errors }),
  });
}

export function sendLinkSentPage(response: Response): void {
  const { resetLinkSent } = getPageTexts(response.req).notices;
  sendPage(response, { ...resetLinkSent, symbol: 'mail', footer: renderSignInLink(response.req) });
}

export function sendResetUnavailablePage(response: Response): void {
  const { resetUnavailable } = getPageTexts(response.req).notices;
  sendPage(response, {
    ...resetUnavailable,
    symbol: 'error',
    footer: renderSignInLink(response.req),
  });
}

export function sendLinkExpiredPage(response: Response): void {
  const { resetLinkExpired } = getPageTexts(response.req).notices;
  const link = buildPageLink(response.req, FORGOT_PASSWORD_PATH, { token: null });
  sendPage(response.status(400), {
    ...resetLinkExpired,
    symbol: 'error',
    content: html`<a class="button" href="${link}">${resetLinkExpired.action}</a>`,
  });
}
