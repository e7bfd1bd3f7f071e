import { ACCOUNT_LIMITS } from '@carb-diary/core/forms/account-forms';

const { minPassword } = ACCOUNT_LIMITS;

const en = {
  email: 'E-mail',
  displayName: 'Your name',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: `At least ${minPassword} characters. A few words make a good one.`,
  showPassword: 'Show password',
  openApp: 'Open Carb Diary',

  signIn: 'Sign in',
  wrongPassword: 'That e-mail and password do not match.',
  forgot: 'Forgot your password?',
  forgotIntro: 'We will e-mail you a link to choose a new one.',
  forgotWithoutMail: 'This server sends no e-mail. Whoever runs it can give you a link, with this command:',
  sendLink: 'Send the link',
  linkSent: 'Check your e-mail',
  linkSentIntro: 'If this address has an account, a link is on its way. It works for an hour.',
  backToSignIn: 'Back to sign-in',
  signInExpired: 'This sign-in has expired',
  signInExpiredIntro: 'Go back to the app and start again.',

  setUp: 'Set up your server',
  setUpIntro: 'Create the administrator’s account. You can then invite other people.',
  createAccount: 'Create account',
  invitation: 'Welcome',
  invitationIntro: 'Choose a password to open your account.',
  reset: 'Choose a new password',
  resetIntro: 'Your other devices will ask you to sign in again. No meal is lost.',
  savePassword: 'Save and sign in',
  linkExpired: 'This link no longer works',
  linkExpiredIntro:
    'It has been used, has expired, or a newer one has replaced it. If you have chosen your password, sign in. Otherwise ask for a new link.',

  refused: 'This page cannot be opened',
  tooManyAttempts: (minutes: number) => `Too many attempts. Try again in ${minutes} min.`,
  httpsRequired: 'This server answers other devices only over HTTPS. Use its https:// address.',
  wrongHost: 'This server does not go by this name. Whoever runs it can set its name with --public-url.',
  serverFull: 'The server’s disk is full. Tell whoever runs it.',
  tryAgain: 'Something went wrong. Go back and try again.',

  required: 'Fill in this field.',
  'invalid-email': 'Type an address like name@example.com.',
  'too-long': 'This is too long.',
  'too-short': `Use at least ${minPassword} characters.`,
};

export type Words = typeof en;

const fr: Words = {
  email: 'E-mail',
  displayName: 'Votre nom',
  password: 'Mot de passe',
  newPassword: 'Nouveau mot de passe',
  passwordHint: `Au moins ${minPassword} caractères. Quelques mots font très bien l’affaire.`,
  showPassword: 'Afficher le mot de passe',
  openApp: 'Ouvrir Carb Diary',

  signIn: 'Se connecter',
  wrongPassword: 'E-mail ou mot de passe incorrect.',
  forgot: 'Mot de passe oublié\u00a0?',
  forgotIntro: 'Vous recevrez par e-mail un lien pour en choisir un nouveau.',
  forgotWithoutMail:
    'Ce serveur n’envoie pas d’e-mails. La personne qui le gère peut vous donner un lien, avec cette commande\u00a0:',
  sendLink: 'Envoyer le lien',
  linkSent: 'Consultez vos e-mails',
  linkSentIntro: 'Si un compte existe à cette adresse, un lien vient de partir. Il est valable une heure.',
  backToSignIn: 'Retour à la connexion',
  signInExpired: 'Cette connexion a expiré',
  signInExpiredIntro: 'Revenez à l’application et recommencez.',

  setUp: 'Premier démarrage',
  setUpIntro: 'Créez le compte administrateur. Vous pourrez ensuite inviter d’autres personnes.',
  createAccount: 'Créer le compte',
  invitation: 'Bienvenue',
  invitationIntro: 'Choisissez un mot de passe pour ouvrir votre compte.',
  reset: 'Choisir un nouveau mot de passe',
  resetIntro: 'Vos autres appareils vous demanderont de vous reconnecter. Aucun repas ne sera perdu.',
  savePassword: 'Valider et se connecter',
  linkExpired: 'Ce lien ne fonctionne plus',
  linkExpiredIntro:
    'Il a déjà servi, a expiré ou a été remplacé. Si vous avez déjà choisi votre mot de passe, connectez-vous. Sinon, demandez un nouveau lien.',

  refused: 'Impossible d’ouvrir cette page',
  tooManyAttempts: (minutes) => `Trop de tentatives. Réessayez dans ${minutes}\u00a0min.`,
  httpsRequired: 'Ce serveur ne répond aux autres appareils qu’en HTTPS. Utilisez son adresse en https://.',
  wrongHost: 'Ce serveur ne porte pas ce nom. La personne qui le gère peut le nommer avec --public-url.',
  serverFull: 'Le disque du serveur est plein. Prévenez la personne qui le gère.',
  tryAgain: 'Une erreur est survenue. Revenez en arrière et réessayez.',

  required: 'Remplissez ce champ.',
  'invalid-email': 'Saisissez une adresse comme nom@exemple.fr.',
  'too-long': 'Ce texte est trop long.',
  'too-short': `Utilisez au moins ${minPassword} caractères.`,
};

export const WORDS = { en, fr };
