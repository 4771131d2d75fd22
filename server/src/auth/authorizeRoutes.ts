import type { Request } from 'express';
import { createUser, type UserWithPassword } from '../account/queries';
import type { ServerContext } from '../context';
import { parseForm, parseFormBody } from '../pages/form';
import { getPageTexts, selectLocale } from '../pages/locale';
import { issueAuthorizationCode } from './authorizationCodes';
import {
  createAuthorizationValidator,
  redirectToClient,
  type AuthorizationResponse,
} from './authorizationRequest';
import type { FormGuard } from './formGuard';
import { AUTHORIZE_PATH } from './paths';
import { getSignInFields, getSignUpFields, sendSignInPage, sendSignUpPage } from './signInPages';

function isSignUpRequest(request: Request): boolean {
  return request.query.prompt === 'create';
}

/** The pages set no cookie and each submission carries the password, so none needs a CSRF token. */
export function registerAuthorizeRoutes(context: ServerContext, guard: FormGuard): void {
  const { clock, database, router, settings } = context;

  async function redirectWithCode(response: AuthorizationResponse, user: UserWithPassword) {
    const grant = { ...response.locals, userId: user.id, passwordHash: user.passwordHash };
    const code = await issueAuthorizationCode(database, grant, clock.now());
    redirectToClient(response, response.locals.redirectUri, { code });
  }

  async function handleSignIn(request: Request, response: AuthorizationResponse) {
    const form = parseForm(request, getSignInFields(request));
    if (form.errors) return sendSignInPage(response.status(400), settings, form.errors);
    const { user, errors } = await guard.verifyCredentials(response, form.values);
    if (errors) return sendSignInPage(response, settings, errors);
    await redirectWithCode(response, user);
  }

  async function handleSignUp(request: Request, response: AuthorizationResponse) {
    if (settings.isSignUpClosed) return sendSignUpPage(response, settings);
    const form = parseForm(request, getSignUpFields(request));
    if (form.errors) return sendSignUpPage(response.status(400), settings, form.errors);
    const errors = await guard.limitAddress(response);
    if (errors) return sendSignUpPage(response, settings, errors);

    const newUser = { ...form.values, locale: selectLocale(request) };
    const user = await createUser(database, newUser, clock.now());
    if (user) return redirectWithCode(response, user);
    const { emailTaken } = getPageTexts(request).errors;
    sendSignUpPage(response.status(409), settings, { email: emailTaken });
  }

  router
    .route(AUTHORIZE_PATH)
    .all(createAuthorizationValidator(settings))
    .get((request, response) => {
      const sendFormPage = isSignUpRequest(request) ? sendSignUpPage : sendSignInPage;
      sendFormPage(response, settings);
    })
    .post(parseFormBody, (request: Request, response: AuthorizationResponse) => {
      const handleForm = isSignUpRequest(request) ? handleSignUp : handleSignIn;
      return handleForm(request, response);
    });
}
