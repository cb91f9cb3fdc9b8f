import type { Translated } from '@mileage/core/language';
import { PRODUCT_NAME } from '../../mail/notice';
import type { Purpose } from './links';

interface Message {
  title: string;
  lead: string;
  button: string;
}

interface Wording extends Record<Purpose, Message> {
  changed: (days: number) => Message & { footnote: string };
  codeLabel: string;
  footnote: (minutes: number) => string;
  openApp: Message & { footnote: string };
}

export const WORDING: Translated<Wording> = {
  en: {
    'sign-in': {
      title: `Sign in to ${PRODUCT_NAME}`,
      lead: 'Open this link on your phone to sign in.',
      button: 'Sign in',
    },
    verify: {
      title: 'Confirm your email address',
      lead: `Open this link on the phone where you use ${PRODUCT_NAME} to confirm that this address is yours.`,
      button: 'Confirm my address',
    },
    reset: {
      title: 'Reset your password',
      lead: `Open this link on your phone to choose a new password for ${PRODUCT_NAME}.`,
      button: 'Choose a new password',
    },
    changed: (days) => ({
      title: 'Your email address was changed',
      lead: `Your ${PRODUCT_NAME} account now has another address. If you didn’t change it, open this link on your phone to take the account back.`,
      button: 'It wasn’t me',
      footnote: `The link works for ${days} days after the change. If it was you, sign in with the new address from now on.`,
    }),
    codeLabel: 'Or enter this code in the app:',
    footnote: (minutes) =>
      `It expires in ${minutes} minutes. Don’t share it with anyone. If you didn’t ask for it, you can ignore this email.`,
    openApp: {
      title: 'Continue in the app',
      lead: `This link opens ${PRODUCT_NAME} on your phone.`,
      button: 'Open the app',
      footnote: 'On a computer? Open the email on the phone that has the app.',
    },
  },
  fr: {
    'sign-in': {
      title: `Connectez-vous à ${PRODUCT_NAME}`,
      lead: 'Ouvrez ce lien sur votre téléphone pour vous connecter.',
      button: 'Me connecter',
    },
    verify: {
      title: 'Confirmez votre adresse courriel',
      lead: `Ouvrez ce lien sur le téléphone où vous utilisez ${PRODUCT_NAME} pour confirmer que cette adresse est la vôtre.`,
      button: 'Confirmer mon adresse',
    },
    reset: {
      title: 'Réinitialisez votre mot de passe',
      lead: `Ouvrez ce lien sur votre téléphone pour choisir un nouveau mot de passe pour ${PRODUCT_NAME}.`,
      button: 'Choisir un nouveau mot de passe',
    },
    changed: (days) => ({
      title: 'Votre adresse courriel a été changée',
      lead: `Votre compte ${PRODUCT_NAME} a maintenant une autre adresse. Si ce n’est pas vous qui l’avez changée, ouvrez ce lien sur votre téléphone pour reprendre le compte.`,
      button: 'Ce n’était pas moi',
      footnote: `Le lien fonctionne pendant ${days} jours après le changement. Si c’était vous, connectez-vous désormais avec la nouvelle adresse.`,
    }),
    codeLabel: 'Ou entrez ce code dans l’application\u00a0:',
    footnote: (minutes) =>
      `Il expire dans ${minutes} minutes. Ne le communiquez à personne. Si vous n’avez rien demandé, vous pouvez ignorer ce courriel.`,
    openApp: {
      title: 'Continuez dans l’application',
      lead: `Ce lien ouvre ${PRODUCT_NAME} sur votre téléphone.`,
      button: 'Ouvrir l’application',
      footnote:
        'Sur un ordinateur? Ouvrez le courriel sur le téléphone où se trouve l’application.',
    },
  },
  es: {
    'sign-in': {
      title: `Inicia sesión en ${PRODUCT_NAME}`,
      lead: 'Abre este enlace en tu teléfono para iniciar sesión.',
      button: 'Iniciar sesión',
    },
    verify: {
      title: 'Confirma tu correo electrónico',
      lead: `Abre este enlace en el teléfono donde usas ${PRODUCT_NAME} para confirmar que esta dirección es tuya.`,
      button: 'Confirmar mi dirección',
    },
    reset: {
      title: 'Restablece tu contraseña',
      lead: `Abre este enlace en tu teléfono para elegir una nueva contraseña para ${PRODUCT_NAME}.`,
      button: 'Elegir una nueva contraseña',
    },
    changed: (days) => ({
      title: 'Se cambió tu correo electrónico',
      lead: `Tu cuenta de ${PRODUCT_NAME} ahora tiene otra dirección. Si no la cambiaste tú, abre este enlace en tu teléfono para recuperar la cuenta.`,
      button: 'No fui yo',
      footnote: `El enlace funciona durante ${days} días después del cambio. Si fuiste tú, inicia sesión con la nueva dirección a partir de ahora.`,
    }),
    codeLabel: 'O escribe este código en la app:',
    footnote: (minutes) =>
      `Vence en ${minutes} minutos. No lo compartas con nadie. Si no lo pediste, puedes ignorar este correo.`,
    openApp: {
      title: 'Continúa en la app',
      lead: `Este enlace abre ${PRODUCT_NAME} en tu teléfono.`,
      button: 'Abrir la app',
      footnote: '¿Estás en una computadora? Abre el correo en el teléfono que tiene la app.',
    },
  },
};
