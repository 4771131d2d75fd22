export const en = {
  labels: {
    email: 'Email',
    password: 'Password',
    displayName: 'Name',
    currentPassword: 'Current password',
    newPassword: 'New password',
  },
  passwordHint: (minLength: number) => `At least ${minLength} characters.`,
  signIn: {
    title: 'Sign in to Tinwire',
    text: 'Your boards, from anywhere.',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
    signUpPrompt: 'New to Tinwire?',
    back: 'Back to sign-in',
  },
  signUp: {
    title: 'Create your account',
    text: 'Flash a board once, then program it from your phone.',
    submit: 'Create account',
    signInPrompt: 'Already have an account?',
  },
  forgotPassword: {
    title: 'Reset your password',
    text: 'We’ll email you a link to choose a new one.',
    submit: 'Send link',
  },
  resetPassword: {
    title: 'Choose a new password',
    text: 'This signs you out everywhere. Your boards stay connected.',
    submit: 'Save password',
  },
  changePassword: {
    title: 'Change your password',
    text: 'This signs you out on your other phones and browsers. Your boards stay connected.',
    submit: 'Change password',
  },
  notices: {
    resetLinkSent: {
      title: 'Check your email',
      text: 'If that address has an account, a link is on its way. It works for one hour.',
    },
    resetLinkExpired: {
      title: 'This link has expired',
      text: 'A link works once, and for one hour.',
      action: 'Get a new link',
    },
    resetUnavailable: {
      title: 'This server sends no email',
      text: 'Ask the person who runs it to set up email, so that you can reset your password.',
    },
    passwordChanged: {
      title: 'Password changed',
      text: 'You can close this page and go back to Tinwire.',
    },
    signUpClosed: {
      title: 'Sign-up is closed',
      text: 'This server takes no new accounts. Ask the person who runs it.',
    },
    invalidLink: {
      title: 'This link doesn’t work',
      text: 'Close this page and start again from Tinwire.',
    },
    serverError: {
      title: 'Something went wrong',
      text: 'The server couldn’t finish that. Go back and try again in a moment.',
    },
  },
  errors: {
    invalidEmail: 'Enter an email address, such as ada@example.com.',
    missingPassword: 'Enter your password.',
    passwordLength: (min: number, max: number) => `Use ${min} to ${max} characters.`,
    displayNameLength: (max: number) => `Enter a name of up to ${max} characters.`,
    emailTaken: 'This email already has an account. Sign in instead.',
    wrongCredentials: 'The email or password is incorrect.',
    tooManyAttempts: (minutes: number) => `Too many attempts. Try again in ${minutes} min.`,
  },
  resetEmail: {
    subject: 'Reset your Tinwire password',
    instruction: 'Open this link within an hour to choose a new password:',
    disclaimer: 'If you didn’t ask for this, ignore this email. Your password stays the same.',
  },
};

export type PageTexts = typeof en;
