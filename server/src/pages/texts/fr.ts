import type { PageTexts } from './en';

export const fr: PageTexts = {
  labels: {
    email: 'E-mail',
    password: 'Mot de passe',
    displayName: 'Nom',
    currentPassword: 'Mot de passe actuel',
    newPassword: 'Nouveau mot de passe',
  },
  passwordHint: (minLength) => `Au moins ${minLength} caractères.`,
  signIn: {
    title: 'Connectez-vous à Tinwire',
    text: 'Vos cartes, où que vous soyez.',
    submit: 'Se connecter',
    forgotPassword: 'Mot de passe oublié\u00a0?',
    signUpPrompt: 'Vous découvrez Tinwire\u00a0?',
    back: 'Retour à la connexion',
  },
  signUp: {
    title: 'Créez votre compte',
    text: 'Flashez une carte une seule fois, puis programmez-la depuis votre téléphone.',
    submit: 'Créer un compte',
    signInPrompt: 'Vous avez déjà un compte\u00a0?',
  },
  forgotPassword: {
    title: 'Réinitialisez votre mot de passe',
    text: 'Nous vous enverrons par e-mail un lien pour en choisir un nouveau.',
    submit: 'Envoyer le lien',
  },
  resetPassword: {
    title: 'Choisissez un nouveau mot de passe',
    text: 'Toutes vos sessions seront fermées. Vos cartes restent connectées.',
    submit: 'Enregistrer le mot de passe',
  },
  changePassword: {
    title: 'Changez votre mot de passe',
    text: 'Vos sessions sur vos autres téléphones et navigateurs seront fermées. Vos cartes restent connectées.',
    submit: 'Changer le mot de passe',
  },
  notices: {
    resetLinkSent: {
      title: 'Consultez vos e-mails',
      text: 'Si un compte existe pour cette adresse, un lien est en route. Il est valable une heure.',
    },
    resetLinkExpired: {
      title: 'Ce lien a expiré',
      text: 'Un lien sert une seule fois, pendant une heure.',
      action: 'Demander un nouveau lien',
    },
    resetUnavailable: {
      title: 'Ce serveur n’envoie pas d’e-mails',
      text: 'Demandez à la personne qui le gère de configurer l’envoi d’e-mails pour réinitialiser votre mot de passe.',
    },
    passwordChanged: {
      title: 'Mot de passe modifié',
      text: 'Vous pouvez fermer cette page et revenir à Tinwire.',
    },
    signUpClosed: {
      title: 'Les inscriptions sont fermées',
      text: 'Ce serveur n’accepte pas de nouveaux comptes. Adressez-vous à la personne qui le gère.',
    },
    invalidLink: {
      title: 'Ce lien ne fonctionne pas',
      text: 'Fermez cette page et recommencez depuis Tinwire.',
    },
    serverError: {
      title: 'Une erreur est survenue',
      text: 'Le serveur n’a pas pu terminer. Revenez en arrière et réessayez dans un instant.',
    },
  },
  errors: {
    invalidEmail: 'Saisissez une adresse e-mail, par exemple ada@example.com.',
    missingPassword: 'Saisissez votre mot de passe.',
    passwordLength: (min, max) => `Utilisez entre ${min} et ${max} caractères.`,
    displayNameLength: (max) => `Saisissez un nom de ${max} caractères au plus.`,
    emailTaken: 'Un compte existe déjà pour cet e-mail. Connectez-vous.',
    wrongCredentials: 'L’e-mail ou le mot de passe est incorrect.',
    tooManyAttempts: (minutes) => `Trop de tentatives. Réessayez dans ${minutes} min.`,
  },
  resetEmail: {
    subject: 'Réinitialisez votre mot de passe Tinwire',
    instruction: 'Ouvrez ce lien dans l’heure pour choisir un nouveau mot de passe\u00a0:',
    disclaimer:
      'Si vous n’avez rien demandé, ignorez cet e-mail. Votre mot de passe reste inchangé.',
  },
};
