import type { Translated } from '@mileage/core/language';

type Message = Translated<{ title: string; body: string }>;

// The system shows these while no screen, and so no Lingui catalog, need be there.

export const WATCHING: Message = {
  en: { title: 'Automatic trips are on', body: 'Your drives are logged as you go.' },
  fr: {
    title: 'Trajets automatiques activés',
    body: 'Vos trajets sont enregistrés au fur et à mesure.',
  },
  es: { title: 'Viajes automáticos activados', body: 'Tus viajes se registran sobre la marcha.' },
};

export const SILENT: Message = {
  en: {
    title: 'Are your drives being logged?',
    body: 'Your phone has sent no location for days. Open the app to start tracking again.',
  },
  fr: {
    title: 'Vos trajets sont-ils enregistrés?',
    body: 'Votre téléphone n’a transmis aucune position depuis des jours. Ouvrez l’app pour relancer le suivi.',
  },
  es: {
    title: '¿Se están registrando tus viajes?',
    body: 'Tu teléfono lleva días sin enviar su ubicación. Abre la app para reanudar el registro.',
  },
};
