import type { Request, Response } from 'express';
import type { ServerSettings } from '../context';
import { renderForm, type FormErrors } from '../pages/form';
import { html } from '../pages/html';
import { getPageTexts } from '../pages/locale';
import { buildPageLink, sendPage } from '../pages/page';
import { createFields } from './fields';
import { AUTHORIZE_PATH, FORGOT_PASSWORD_PATH } from './paths';

export function getSignInFields(request: Request) {
  const { email, password } = createFields(getPageTexts(request));
  return { email, password };
}

export function getSignUpFields(request: Request) {
  const { displayName, email, password, newPassword } = createFields(getPageTexts(request));
  return { displayName, email, password: { ...newPassword, label: password.label } };
}

export function sendSignInPage(response: Response, settings: ServerSettings, errors?: FormErrors) {
  const request = response.req;
  const { signIn, signUp } = getPageTexts(request);
  const signUpLink = buildPageLink(request, AUTHORIZE_PATH, { prompt: 'create' });
  const forgotPasswordLink = buildPageLink(request, FORGOT_PASSWORD_PATH);
  sendPage(response, {
    ...signIn,
    content: renderForm(request, {
      fields: getSignInFields(request),
      submitLabel: signIn.submit,
      errors,
      footer: html`<a href="${forgotPasswordLink}">${signIn.forgotPassword}</a>`,
    }),
    footer:
      !settings.isSignUpClosed &&
      html`${signIn.signUpPrompt} <a href="${signUpLink}">${signUp.submit}</a>`,
  });
}

export function sendSignUpPage(response: Response, settings: ServerSettings, errors?: FormErrors) {
  const request = response.req;
  const { notices, signIn, signUp } = getPageTexts(request);
  const signInLink = buildPageLink(request, AUTHORIZE_PATH, { prompt: null });
  if (settings.isSignUpClosed) {
    return sendPage(response.status(403), {
      ...notices.signUpClosed,
      symbol: 'error',
      content: html`<a class="button" href="${signInLink}">${signIn.submit}</a>`,
    });
  }
  sendPage(response, {
    ...signUp,
    content: renderForm(request, {
      fields: getSignUpFields(request),
      submitLabel: signUp.submit,
      errors,
    }),
    footer: html`${signUp.signInPrompt} <a href="${signInLink}">${signIn.submit}</a>`,
  });
}
