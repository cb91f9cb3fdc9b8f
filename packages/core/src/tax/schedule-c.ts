import { costOfGoodsLine, expenseLine, type FormLine, homeLine, incomeLine } from './form';

const OTHER_INTEREST = { en: 'Other interest', fr: 'Autres intérêts', es: 'Otros intereses' };

/** The 2026 form, checked as a draft, gives vehicle loans a line of their own. */
const interestLines = (year: number) =>
  year >= 2026
    ? [
        expenseLine('16b', ['vehicle-loan-interest'], {
          en: 'Vehicle loan interest',
          fr: 'Intérêts sur prêt automobile',
          es: 'Intereses de préstamos de vehículos',
        }),
        expenseLine('16c', ['interest'], OTHER_INTEREST),
      ]
    : [expenseLine('16b', ['interest', 'vehicle-loan-interest'], OTHER_INTEREST)];

/** The US form of that tax year, in its own order. */
export const scheduleC = (year: number): FormLine[] => [
  incomeLine('1', ['sales', 'tips'], {
    en: 'Gross receipts or sales',
    fr: 'Recettes ou ventes brutes',
    es: 'Ingresos brutos o ventas',
  }),
  incomeLine('2', ['customer-refunds'], {
    en: 'Returns and allowances',
    fr: 'Retours et rabais',
    es: 'Devoluciones y rebajas',
  }),
  incomeLine('6', ['other-income'], {
    en: 'Other income',
    fr: 'Autres revenus',
    es: 'Otros ingresos',
  }),
  costOfGoodsLine('36', ['materials'], { en: 'Purchases', fr: 'Achats', es: 'Compras' }),
  costOfGoodsLine('37', ['production-wages'], {
    en: 'Cost of labor',
    fr: 'Coût de la main-d’œuvre',
    es: 'Costo de mano de obra',
  }),
  expenseLine('8', ['advertising'], { en: 'Advertising', fr: 'Publicité', es: 'Publicidad' }),
  expenseLine(
    '9',
    [
      'vehicle-fuel',
      'vehicle-insurance',
      'vehicle-maintenance',
      'vehicle-registration',
      'parking-tolls',
    ],
    {
      en: 'Car and truck expenses',
      fr: 'Frais de voiture et de camion',
      es: 'Gastos de automóvil y camión',
    },
  ),
  expenseLine('10', ['processing-fees'], {
    en: 'Commissions and fees',
    fr: 'Commissions et frais',
    es: 'Comisiones y cargos',
  }),
  expenseLine('11', ['contract-labor'], {
    en: 'Contract labor',
    fr: 'Main-d’œuvre contractuelle',
    es: 'Mano de obra por contrato',
  }),
  expenseLine('14', ['employee-benefits'], {
    en: 'Employee benefit programs',
    fr: 'Avantages sociaux des employés',
    es: 'Programas de beneficios para empleados',
  }),
  expenseLine('15', ['insurance'], {
    en: 'Insurance (other than health)',
    fr: 'Assurances (sauf maladie)',
    es: 'Seguros (que no sean de salud)',
  }),
  expenseLine('16a', ['mortgage-interest'], {
    en: 'Mortgage interest',
    fr: 'Intérêts hypothécaires',
    es: 'Intereses hipotecarios',
  }),
  ...interestLines(year),
  expenseLine('17', ['professional-fees'], {
    en: 'Legal and professional services',
    fr: 'Services juridiques et professionnels',
    es: 'Servicios legales y profesionales',
  }),
  expenseLine('18', ['office'], {
    en: 'Office expense',
    fr: 'Frais de bureau',
    es: 'Gastos de oficina',
  }),
  expenseLine('19', ['pension-plans'], {
    en: 'Pension and profit-sharing plans',
    fr: 'Régimes de retraite et de participation aux bénéfices',
    es: 'Planes de pensión y de participación en las ganancias',
  }),
  expenseLine('20a', ['equipment-rental', 'vehicle-lease'], {
    en: 'Rent: vehicles, machinery and equipment',
    fr: 'Location de véhicules, de machines et d’équipement',
    es: 'Alquiler de vehículos, maquinaria y equipo',
  }),
  expenseLine('20b', ['rent'], {
    en: 'Rent: other business property',
    fr: 'Location d’autres biens d’entreprise',
    es: 'Alquiler de otras propiedades del negocio',
  }),
  expenseLine('21', ['repairs'], {
    en: 'Repairs and maintenance',
    fr: 'Réparations et entretien',
    es: 'Reparaciones y mantenimiento',
  }),
  expenseLine('22', ['supplies'], { en: 'Supplies', fr: 'Fournitures', es: 'Suministros' }),
  expenseLine('23', ['taxes-licenses', 'property-taxes'], {
    en: 'Taxes and licenses',
    fr: 'Taxes et permis',
    es: 'Impuestos y licencias',
  }),
  expenseLine('24a', ['travel'], { en: 'Travel', fr: 'Déplacements', es: 'Viajes' }),
  expenseLine('24b', ['meals', 'entertainment'], {
    en: 'Deductible meals',
    fr: 'Repas déductibles',
    es: 'Comidas deducibles',
  }),
  expenseLine('25', ['utilities', 'phone-internet'], {
    en: 'Utilities',
    fr: 'Services publics',
    es: 'Servicios públicos',
  }),
  expenseLine('26', ['wages'], { en: 'Wages', fr: 'Salaires', es: 'Salarios' }),
  expenseLine(
    year >= 2025 ? '27b' : '27a',
    [
      'bad-debts',
      'bank-fees',
      'education',
      'equipment-fuel',
      'memberships',
      'shipping',
      'software',
      'other-expenses',
    ],
    { en: 'Other expenses', fr: 'Autres dépenses', es: 'Otros gastos' },
  ),
  homeLine('30', ['home-office'], {
    en: 'Business use of home',
    fr: 'Usage professionnel du domicile',
    es: 'Uso comercial de la vivienda',
  }),
];
