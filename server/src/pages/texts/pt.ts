import type { PageTexts } from './en';

export const pt: PageTexts = {
  labels: {
    email: 'E-mail',
    password: 'Senha',
    displayName: 'Nome',
    currentPassword: 'Senha atual',
    newPassword: 'Nova senha',
  },
  passwordHint: (minLength) => `Pelo menos ${minLength} caracteres.`,
  signIn: {
    title: 'Entre no Tinwire',
    text: 'Suas placas, de qualquer lugar.',
    submit: 'Entrar',
    forgotPassword: 'Esqueceu a senha?',
    signUpPrompt: 'Primeira vez no Tinwire?',
    back: 'Voltar para o login',
  },
  signUp: {
    title: 'Crie sua conta',
    text: 'Grave uma placa uma única vez e programe pelo celular.',
    submit: 'Criar conta',
    signInPrompt: 'Já tem uma conta?',
  },
  forgotPassword: {
    title: 'Redefina sua senha',
    text: 'Vamos enviar por e-mail um link para você escolher outra.',
    submit: 'Enviar link',
  },
  resetPassword: {
    title: 'Escolha uma nova senha',
    text: 'Todas as suas sessões serão encerradas. Suas placas continuam conectadas.',
    submit: 'Salvar senha',
  },
  changePassword: {
    title: 'Altere sua senha',
    text: 'As sessões nos seus outros celulares e navegadores serão encerradas. Suas placas continuam conectadas.',
    submit: 'Alterar senha',
  },
  notices: {
    resetLinkSent: {
      title: 'Confira seu e-mail',
      text: 'Se esse endereço tiver uma conta, o link já está a caminho. Ele vale por uma hora.',
    },
    resetLinkExpired: {
      title: 'Este link expirou',
      text: 'Cada link funciona uma vez e por uma hora.',
      action: 'Pedir outro link',
    },
    resetUnavailable: {
      title: 'Este servidor não envia e-mails',
      text: 'Peça a quem o administra para configurar o e-mail, assim você poderá redefinir sua senha.',
    },
    passwordChanged: {
      title: 'Senha alterada',
      text: 'Você pode fechar esta página e voltar ao Tinwire.',
    },
    signUpClosed: {
      title: 'O cadastro está fechado',
      text: 'Este servidor não aceita novas contas. Fale com quem o administra.',
    },
    invalidLink: {
      title: 'Este link não funciona',
      text: 'Feche esta página e comece de novo pelo Tinwire.',
    },
    serverError: {
      title: 'Algo deu errado',
      text: 'O servidor não conseguiu concluir. Volte e tente de novo em instantes.',
    },
  },
  errors: {
    invalidEmail: 'Digite um endereço de e-mail, como ada@example.com.',
    missingPassword: 'Digite sua senha.',
    passwordLength: (min, max) => `Use de ${min} a ${max} caracteres.`,
    displayNameLength: (max) => `Digite um nome de até ${max} caracteres.`,
    emailTaken: 'Este e-mail já tem uma conta. Entre com ele.',
    wrongCredentials: 'O e-mail ou a senha estão incorretos.',
    tooManyAttempts: (minutes) => `Muitas tentativas. Tente de novo em ${minutes} min.`,
  },
  resetEmail: {
    subject: 'Redefina sua senha do Tinwire',
    instruction: 'Abra este link em até uma hora para escolher uma nova senha:',
    disclaimer: 'Se você não pediu isso, ignore este e-mail. Sua senha continua a mesma.',
  },
};
