import { cardIdOf } from '@mileage/core/records/card';
import { type Change, create, update } from '@mileage/core/records/changes';
import type { DemoSetting } from './setting';

// Numbers from 555-0100 to 555-0199 and the .example domain are reserved, and reach nobody.
const CARDS = {
  US: {
    title: 'Repairs, carpentry and painting',
    phone: '+15125550142',
    email: 'hello@bluebonnet.example',
    website: 'https://bluebonnet.example/',
    theme: 'bold',
    color: '#16305B',
  },
  CA: {
    title: 'Portraits, mariages et événements',
    phone: '+15145550187',
    email: 'bonjour@boreal.example',
    website: 'https://boreal.example/',
    theme: 'classic',
    color: '#1F5C3D',
  },
} as const;

/** The business's card and review page. Publishing is left for the visitor to try. */
export function demoCard({ trade: { business }, businessId }: DemoSetting): Change[] {
  const card = CARDS[business.country];
  return [
    create('cards', { ...card, id: cardIdOf(businessId), businessId, name: business.name }),
    update('businesses', businessId, { reviewUrl: `${card.website}reviews` }),
  ];
}
