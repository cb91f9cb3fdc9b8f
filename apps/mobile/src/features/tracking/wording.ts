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
