import { costOfGoodsLine, expenseLine, type FormLine, homeLine, incomeLine } from './form';

/** The Canadian form, in its own order. */
export const T2125: FormLine[] = [
  incomeLine('8000', ['sales', 'tips', 'customer-refunds'], {
    en: 'Adjusted gross sales',
    fr: 'Ventes brutes rajustées',
    es: 'Ventas brutas ajustadas',
  }),
  incomeLine('8230', ['other-income'], {
    en: 'Other income',
    fr: 'Autres revenus',
    es: 'Otros ingresos',
  }),
  costOfGoodsLine('8320', ['materials'], {
    en: 'Purchases during the year',
    fr: 'Achats de l’année',
    es: 'Compras del año',
  }),
  costOfGoodsLine('8340', ['production-wages'], {
    en: 'Direct wage costs',
    fr: 'Frais de main-d’œuvre directe',
    es: 'Costos de mano de obra directa',
  }),
  costOfGoodsLine('8360', ['contract-labor'], {
    en: 'Subcontracts',
    fr: 'Contrats de sous-traitance',
    es: 'Subcontratos',
  }),
  expenseLine('8521', ['advertising'], { en: 'Advertising', fr: 'Publicité', es: 'Publicidad' }),
  expenseLine('8523', ['meals', 'entertainment'], {
    en: 'Meals and entertainment',
    fr: 'Repas et frais de représentation',
    es: 'Comidas y entretenimiento',
  }),
  expenseLine('8590', ['bad-debts'], {
    en: 'Bad debts',
    fr: 'Créances irrécouvrables',
    es: 'Deudas incobrables',
  }),
  expenseLine('8690', ['insurance'], { en: 'Insurance', fr: 'Assurances', es: 'Seguros' }),
  expenseLine('8710', ['interest', 'mortgage-interest', 'bank-fees'], {
    en: 'Interest and bank charges',
    fr: 'Intérêts et frais bancaires',
    es: 'Intereses y comisiones bancarias',
  }),
  expenseLine('8760', ['taxes-licenses', 'memberships'], {
    en: 'Business taxes, licences and memberships',
    fr: 'Taxes d’affaires, droits d’adhésion et licences',
    es: 'Impuestos del negocio, licencias y membresías',
  }),
  expenseLine('8810', ['office', 'software'], {
    en: 'Office expenses',
    fr: 'Frais de bureau',
    es: 'Gastos de oficina',
  }),
  expenseLine('8811', ['supplies'], {
    en: 'Office stationery and supplies',
    fr: 'Papeterie et fournitures de bureau',
    es: 'Papelería y suministros de oficina',
  }),
  expenseLine('8860', ['professional-fees'], {
    en: 'Professional fees',
    fr: 'Honoraires professionnels',
    es: 'Honorarios profesionales',
  }),
  expenseLine('8871', ['processing-fees'], {
    en: 'Management and administration fees',
    fr: 'Frais de gestion et d’administration',
    es: 'Gastos de gestión y administración',
  }),
  expenseLine('8910', ['rent'], { en: 'Rent', fr: 'Loyer', es: 'Alquiler' }),
  expenseLine('8960', ['repairs'], {
    en: 'Repairs and maintenance',
    fr: 'Réparations et entretien',
    es: 'Reparaciones y mantenimiento',
  }),
  expenseLine('9060', ['wages', 'employee-benefits', 'pension-plans'], {
    en: 'Salaries, wages and benefits',
    fr: 'Salaires, traitements et avantages',
    es: 'Sueldos, salarios y beneficios',
  }),
  expenseLine('9180', ['property-taxes'], {
    en: 'Property taxes',
    fr: 'Impôts fonciers',
    es: 'Impuestos sobre la propiedad',
  }),
  expenseLine('9200', ['travel'], {
    en: 'Travel expenses',
    fr: 'Frais de déplacement',
    es: 'Gastos de viaje',
  }),
  expenseLine('9220', ['utilities', 'phone-internet'], {
    en: 'Utilities',
    fr: 'Services publics',
    es: 'Servicios públicos',
  }),
  expenseLine('9224', ['equipment-fuel'], {
    en: 'Fuel costs (except for motor vehicles)',
    fr: 'Carburant et huile (sauf pour véhicule à moteur)',
    es: 'Combustible (salvo para vehículos)',
  }),
  expenseLine('9275', ['shipping'], {
    en: 'Delivery, freight and express',
    fr: 'Livraison, transport et messagerie',
    es: 'Entregas, fletes y mensajería',
  }),
  expenseLine(
    '9281',
    [
      'vehicle-fuel',
      'vehicle-insurance',
      'vehicle-lease',
      'vehicle-loan-interest',
      'vehicle-maintenance',
      'vehicle-registration',
      'parking-tolls',
    ],
    {
      en: 'Motor vehicle expenses (not including CCA)',
      fr: 'Dépenses relatives aux véhicules à moteur (sans la DPA)',
      es: 'Gastos de vehículos (sin la depreciación)',
    },
  ),
  expenseLine('9270', ['education', 'equipment-rental', 'other-expenses'], {
    en: 'Other expenses',
    fr: 'Autres dépenses',
    es: 'Otros gastos',
  }),
  homeLine('9945', ['home-office'], {
    en: 'Business-use-of-home expenses',
    fr: 'Frais d’utilisation de la résidence aux fins de l’entreprise',
    es: 'Gastos por uso comercial de la vivienda',
  }),
];
