import type { PageTexts } from './en';

export const es: PageTexts = {
  labels: {
    email: 'Correo electrónico',
    password: 'Contraseña',
    displayName: 'Nombre',
    currentPassword: 'Contraseña actual',
    newPassword: 'Contraseña nueva',
  },
  passwordHint: (minLength) => `Al menos ${minLength} caracteres.`,
  signIn: {
    title: 'Inicia sesión en Tinwire',
    text: 'Tus placas, desde cualquier lugar.',
    submit: 'Iniciar sesión',
    forgotPassword: '¿Olvidaste tu contraseña?',
    signUpPrompt: '¿Primera vez en Tinwire?',
    back: 'Volver al inicio de sesión',
  },
  signUp: {
    title: 'Crea tu cuenta',
    text: 'Flashea una placa una sola vez y prográmala desde tu teléfono.',
    submit: 'Crear cuenta',
    signInPrompt: '¿Ya tienes una cuenta?',
  },
  forgotPassword: {
    title: 'Restablece tu contraseña',
    text: 'Te enviaremos por correo un enlace para elegir una nueva.',
    submit: 'Enviar enlace',
  },
  resetPassword: {
    title: 'Elige una contraseña nueva',
    text: 'Se cerrarán todas tus sesiones. Tus placas seguirán conectadas.',
    submit: 'Guardar contraseña',
  },
  changePassword: {
    title: 'Cambia tu contraseña',
    text: 'Se cerrará la sesión en tus otros teléfonos y navegadores. Tus placas seguirán conectadas.',
    submit: 'Cambiar contraseña',
  },
  notices: {
    resetLinkSent: {
      title: 'Revisa tu correo',
      text: 'Si esa dirección tiene una cuenta, el enlace ya está en camino. Es válido durante una hora.',
    },
    resetLinkExpired: {
      title: 'Este enlace ha caducado',
      text: 'Cada enlace sirve una vez y durante una hora.',
      action: 'Pedir otro enlace',
    },
    resetUnavailable: {
      title: 'Este servidor no envía correos',
      text: 'Pide a quien lo administra que configure el correo para poder restablecer tu contraseña.',
    },
    passwordChanged: {
      title: 'Contraseña cambiada',
      text: 'Puedes cerrar esta página y volver a Tinwire.',
    },
    signUpClosed: {
      title: 'El registro está cerrado',
      text: 'Este servidor no admite cuentas nuevas. Consulta a quien lo administra.',
    },
    invalidLink: {
      title: 'Este enlace no funciona',
      text: 'Cierra esta página y empieza de nuevo desde Tinwire.',
    },
    serverError: {
      title: 'Algo salió mal',
      text: 'El servidor no pudo terminar. Vuelve atrás e inténtalo de nuevo en un momento.',
    },
  },
  errors: {
    invalidEmail: 'Escribe una dirección de correo, como ada@example.com.',
    missingPassword: 'Escribe tu contraseña.',
    passwordLength: (min, max) => `Usa entre ${min} y ${max} caracteres.`,
    displayNameLength: (max) => `Escribe un nombre de hasta ${max} caracteres.`,
    emailTaken: 'Este correo ya tiene una cuenta. Inicia sesión.',
    wrongCredentials: 'El correo o la contraseña no son correctos.',
    tooManyAttempts: (minutes) => `Demasiados intentos. Inténtalo de nuevo en ${minutes} min.`,
  },
  resetEmail: {
    subject: 'Restablece tu contraseña de Tinwire',
    instruction: 'Abre este enlace antes de una hora para elegir una contraseña nueva:',
    disclaimer: 'Si no lo pediste, ignora este correo. Tu contraseña no cambiará.',
  },
};
