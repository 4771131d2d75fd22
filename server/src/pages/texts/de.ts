import type { PageTexts } from './en';

export const de: PageTexts = {
  labels: {
    email: 'E-Mail',
    password: 'Passwort',
    displayName: 'Name',
    currentPassword: 'Aktuelles Passwort',
    newPassword: 'Neues Passwort',
  },
  passwordHint: (minLength) => `Mindestens ${minLength} Zeichen.`,
  signIn: {
    title: 'Bei Tinwire anmelden',
    text: 'Deine Boards, von überall.',
    submit: 'Anmelden',
    forgotPassword: 'Passwort vergessen?',
    signUpPrompt: 'Neu bei Tinwire?',
    back: 'Zurück zur Anmeldung',
  },
  signUp: {
    title: 'Erstelle dein Konto',
    text: 'Flashe ein Board einmal und programmiere es dann vom Handy aus.',
    submit: 'Konto erstellen',
    signInPrompt: 'Du hast schon ein Konto?',
  },
  forgotPassword: {
    title: 'Passwort zurücksetzen',
    text: 'Wir schicken dir per E-Mail einen Link, mit dem du ein neues wählst.',
    submit: 'Link senden',
  },
  resetPassword: {
    title: 'Wähle ein neues Passwort',
    text: 'Du wirst überall abgemeldet. Deine Boards bleiben verbunden.',
    submit: 'Passwort speichern',
  },
  changePassword: {
    title: 'Ändere dein Passwort',
    text: 'Du wirst auf deinen anderen Handys und in anderen Browsern abgemeldet. Deine Boards bleiben verbunden.',
    submit: 'Passwort ändern',
  },
  notices: {
    resetLinkSent: {
      title: 'Sieh in dein Postfach',
      text: 'Wenn es zu dieser Adresse ein Konto gibt, ist ein Link unterwegs. Er gilt eine Stunde lang.',
    },
    resetLinkExpired: {
      title: 'Dieser Link ist abgelaufen',
      text: 'Ein Link gilt einmal und eine Stunde lang.',
      action: 'Neuen Link anfordern',
    },
    resetUnavailable: {
      title: 'Dieser Server sendet keine E-Mails',
      text: 'Bitte die Person, die ihn betreibt, den E-Mail-Versand einzurichten, damit du dein Passwort zurücksetzen kannst.',
    },
    passwordChanged: {
      title: 'Passwort geändert',
      text: 'Du kannst diese Seite schließen und zu Tinwire zurückkehren.',
    },
    signUpClosed: {
      title: 'Die Registrierung ist geschlossen',
      text: 'Dieser Server nimmt keine neuen Konten an. Frag die Person, die ihn betreibt.',
    },
    invalidLink: {
      title: 'Dieser Link funktioniert nicht',
      text: 'Schließe diese Seite und beginne in Tinwire noch einmal.',
    },
    serverError: {
      title: 'Etwas ist schiefgelaufen',
      text: 'Der Server konnte das nicht abschließen. Geh zurück und versuch es gleich noch einmal.',
    },
  },
  errors: {
    invalidEmail: 'Gib eine E-Mail-Adresse ein, zum Beispiel ada@example.com.',
    missingPassword: 'Gib dein Passwort ein.',
    passwordLength: (min, max) => `Verwende ${min} bis ${max} Zeichen.`,
    displayNameLength: (max) => `Gib einen Namen mit höchstens ${max} Zeichen ein.`,
    emailTaken: 'Zu dieser E-Mail-Adresse gibt es schon ein Konto. Melde dich stattdessen an.',
    wrongCredentials: 'E-Mail-Adresse oder Passwort ist falsch.',
    tooManyAttempts: (minutes) => `Zu viele Versuche. Versuch es in ${minutes} Min. noch einmal.`,
  },
  resetEmail: {
    subject: 'Setze dein Tinwire-Passwort zurück',
    instruction: 'Öffne diesen Link innerhalb einer Stunde, um ein neues Passwort zu wählen:',
    disclaimer:
      'Wenn du das nicht angefordert hast, ignoriere diese E-Mail. Dein Passwort bleibt unverändert.',
  },
};
