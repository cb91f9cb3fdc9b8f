import type { Translated } from '../language';
import type { TaxSource } from './sales-tax-summary';

const en = {
  title: 'Tax collected and paid',
  quarter: (number: number) => `Q${number}`,
  taxes: { gstCents: 'GST/HST', qstCents: 'QST' },
  income: 'Income before sales tax',
  untaxed: 'Of that, with no tax marked',
  takenOut: 'PST or other tax taken out of sales',
  remitted: 'Net tax remitted',
  sources: {
    sales: 'Collected',
    purchases: 'Paid on purchases',
    meals: 'Paid on meals',
    vehicle: 'Paid on vehicles',
    home: 'Paid on the home',
  } satisfies Record<TaxSource, string>,
  limits:
    'These taxes are outside the profit. Usually only half of the tax on meals can be claimed, and only the business share of the tax on a vehicle or a home.',
};

/** The screen, the PDF and the advisor word the summary alike. */
export const SALES_TAX_WORDS: Translated<typeof en> = {
  en,
  fr: {
    title: 'Taxes perçues et payées',
    // T1 to T4 are the names of tax forms.
    quarter: (number) => `Trim.\u00a0${number}`,
    taxes: { gstCents: 'TPS/TVH', qstCents: 'TVQ' },
    income: 'Revenus avant taxes',
    untaxed: 'Dont sans taxes indiquées',
    takenOut: 'TVP ou autre taxe séparée des ventes',
    remitted: 'Taxes remises (net)',
    sources: {
      sales: 'Perçues',
      purchases: 'Payées sur les achats',
      meals: 'Payées sur les repas',
      vehicle: 'Payées pour les véhicules',
      home: 'Payées pour le domicile',
    },
    limits:
      'Ces taxes sont exclues du bénéfice. En général, les CTI et les RTI se limitent à la moitié des taxes sur les repas, et à la part d’affaires de celles d’un véhicule ou du domicile.',
  },
  es: {
    title: 'Impuestos cobrados y pagados',
    quarter: (number) => `Trim.\u00a0${number}`,
    taxes: en.taxes,
    income: 'Ingresos antes de estos impuestos',
    untaxed: 'De ellos, sin impuesto indicado',
    takenOut: 'PST u otro impuesto separado de las ventas',
    remitted: 'Remitido (neto)',
    sources: {
      sales: 'Cobrado',
      purchases: 'Pagado en compras',
      meals: 'Pagado en comidas',
      vehicle: 'Pagado por vehículos',
      home: 'Pagado por la vivienda',
    },
    limits:
      'Estos impuestos quedan fuera de la ganancia. Por lo general, solo se recupera la mitad del impuesto de las comidas, y solo la parte del negocio del de un vehículo o una vivienda.',
  },
};
