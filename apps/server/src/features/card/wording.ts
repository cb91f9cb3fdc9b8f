import type { Translated } from '@mileage/core/language';

const en = {
  businessCard: 'Business card',
  labels: { phone: 'Phone', email: 'Email', website: 'Website' },
  actions: { call: 'Call', text: 'Text', email: 'Email', website: 'Website' },
  saveContact: 'Save contact',
  wallets: { apple: 'Add to Apple Wallet', google: 'Add to Google Wallet' },
  missing: 'There is no card at this address.',
  trouble: 'That didn’t work. Go back and try again in a few minutes.',
};

export const WORDING: Translated<typeof en> = {
  en,
  fr: {
    businessCard: 'Carte professionnelle',
    labels: { phone: 'Téléphone', email: 'Courriel', website: 'Site Web' },
    actions: { call: 'Appeler', text: 'Texto', email: 'Courriel', website: 'Site Web' },
    saveContact: 'Enregistrer le contact',
    wallets: { apple: 'Ajouter au Portefeuille Apple', google: 'Ajouter à Google Wallet' },
    missing: 'Il n’y a aucune carte à cette adresse.',
    trouble: 'Cela n’a pas fonctionné. Revenez en arrière et réessayez dans quelques minutes.',
  },
  es: {
    businessCard: 'Tarjeta de presentación',
    labels: { phone: 'Teléfono', email: 'Correo', website: 'Sitio web' },
    actions: { call: 'Llamar', text: 'Mensaje', email: 'Correo', website: 'Sitio web' },
    saveContact: 'Guardar contacto',
    wallets: { apple: 'Agregar a Apple Wallet', google: 'Agregar a Google Wallet' },
    missing: 'No hay ninguna tarjeta en esta dirección.',
    trouble: 'No funcionó. Regresa e inténtalo de nuevo en unos minutos.',
  },
};
