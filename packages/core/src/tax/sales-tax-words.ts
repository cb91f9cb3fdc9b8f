import type { Translated } from '../language';
import type { TaxSource } from './sales-tax-summary';

const en = {
  income: 'Income before these taxes',
  remitted: 'Remitted on these dates, less refunds',
  sources: {
    sales: 'Collected',
    purchases: 'Paid on purchases',
    meals: 'Paid on meals',
    vehicle: 'Paid on vehicles',
    home: 'Paid on the home',
  } satisfies Record<TaxSource, string>,
  limits:
    'Usually only half of the tax on meals can be claimed, and only the business share of the tax on a vehicle or a home.',
};

/** The screen and the PDF word the summary alike. */
export const SALES_TAX_WORDS: Translated<typeof en> = {
  en,
  fr: {
    income: 'Revenus avant taxes',
    remitted: 'Taxes remises à ces dates, moins les remboursements',
    sources: {
      sales: 'Perçues',
      purchases: 'Payées sur les achats',
      meals: 'Payées sur les repas',
      vehicle: 'Payées pour les véhicules',
      home: 'Payées pour le domicile',
    },
    limits:
      'En général, les CTI et les RTI se limitent à la moitié des taxes sur les repas, et à la part d’affaires de celles d’un véhicule ou du domicile.',
  },
  es: {
    income: 'Ingresos antes de estos impuestos',
    remitted: 'Remitido en estas fechas, menos reembolsos',
    sources: {
      sales: 'Cobrado',
      purchases: 'Pagado en compras',
      meals: 'Pagado en comidas',
      vehicle: 'Pagado por vehículos',
      home: 'Pagado por la vivienda',
    },
    limits:
      'Por lo general, solo se recupera la mitad del impuesto de las comidas, y solo la parte del negocio del de un vehículo o una vivienda.',
  },
};
