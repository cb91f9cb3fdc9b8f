import { range } from 'es-toolkit';
import type { Language, Translated } from '../language';
import type { Palette } from './palette';

/** What asks a customer for a review, on the screen and in print. */
export interface ReviewCard {
  businessName: string;
  url: string;
  palette: Palette;
  language: Language;
}

export type SignFormat = 'counter' | 'van';

export const REVIEW_WORDS: Translated<
  Record<'question' | 'request' | 'fold' | SignFormat, string>
> = {
  en: {
    question: 'How did we do?',
    request: 'Scan to leave a review',
    fold: 'Fold here',
    counter: 'Counter sign',
    van: 'Van sign',
  },
  fr: {
    question: 'Votre avis compte',
    request: 'Balayez pour laisser un avis',
    fold: 'Pliez ici',
    counter: 'Affiche de comptoir',
    van: 'Affiche de véhicule',
  },
  es: {
    question: 'Tu opinión cuenta',
    request: 'Escanea y deja una reseña',
    fold: 'Dobla aquí',
    counter: 'Letrero de mostrador',
    van: 'Letrero de vehículo',
  },
};

const star = (index: number) =>
  `M${10 + 24 * index} 0l2.9 6.5 7.1.8-5.3 4.7 1.5 7-6.2-3.6-6.2 3.6 1.5-7-5.3-4.7 7.1-.8z`;

/** A row of five stars, as an SVG path. */
export const STARS = { width: 116, height: 19, path: range(5).map(star).join('') };
