import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { type Language, LOCALES, type Translated } from '../language';

/** `outside` is money that moves without being earned or spent, so it never reaches profit. */
export type CategoryKind = 'income' | 'expense' | 'outside';

const ofKind = (kind: CategoryKind) => (en: string, fr: string, es: string) => ({
  kind,
  name: { en, fr, es },
});
const income = ofKind('income');
const expense = ofKind('expense');
const outside = ofKind('outside');

/** The keys are stored in records and never change. Form lines do, so they are mapped by year. */
const CATEGORIES = {
  sales: income('Sales', 'Ventes', 'Ventas'),
  tips: income('Tips', 'Pourboires', 'Propinas'),
  'customer-refunds': income(
    'Refunds to customers',
    'Remboursements aux clients',
    'Reembolsos a clientes',
  ),
  'other-income': income('Other income', 'Autres revenus', 'Otros ingresos'),

  advertising: expense('Advertising', 'Publicité', 'Publicidad'),
  'bad-debts': expense('Bad debts', 'Créances irrécouvrables', 'Deudas incobrables'),
  'bank-fees': expense('Bank fees', 'Frais bancaires', 'Comisiones bancarias'),
  'contract-labor': expense('Contractors', 'Sous-traitance', 'Contratistas'),
  education: expense('Training', 'Formation', 'Capacitación'),
  'employee-benefits': expense(
    'Employee benefits',
    'Avantages sociaux',
    'Beneficios para empleados',
  ),
  entertainment: expense('Entertainment', 'Frais de représentation', 'Entretenimiento'),
  'equipment-fuel': expense(
    'Fuel for equipment',
    'Carburant pour l’équipement',
    'Combustible para equipo',
  ),
  'equipment-rental': expense('Equipment rental', 'Location d’équipement', 'Alquiler de equipo'),
  'home-office': expense('Home office', 'Bureau à domicile', 'Oficina en casa'),
  insurance: expense('Business insurance', 'Assurance d’entreprise', 'Seguro del negocio'),
  interest: expense('Interest', 'Intérêts', 'Intereses'),
  materials: expense(
    'Materials and goods for resale',
    'Matériaux et marchandises',
    'Materiales y mercancía',
  ),
  meals: expense('Meals', 'Repas', 'Comidas'),
  memberships: expense('Dues and memberships', 'Cotisations', 'Cuotas y membresías'),
  'mortgage-interest': expense(
    'Mortgage interest',
    'Intérêts hypothécaires',
    'Intereses hipotecarios',
  ),
  office: expense('Office expenses', 'Frais de bureau', 'Gastos de oficina'),
  'parking-tolls': expense(
    'Parking and tolls',
    'Stationnement et péages',
    'Estacionamiento y peajes',
  ),
  'pension-plans': expense(
    'Employee pension plans',
    'Régimes de retraite des employés',
    'Planes de jubilación para empleados',
  ),
  'phone-internet': expense('Phone and internet', 'Téléphone et Internet', 'Teléfono e internet'),
  'processing-fees': expense(
    'Commissions and processing fees',
    'Commissions et frais de traitement',
    'Comisiones y cargos de procesamiento',
  ),
  'production-wages': expense('Production wages', 'Main-d’œuvre directe', 'Mano de obra directa'),
  'professional-fees': expense(
    'Legal and accounting',
    'Honoraires professionnels',
    'Servicios legales y contables',
  ),
  'property-taxes': expense('Property taxes', 'Impôts fonciers', 'Impuestos sobre la propiedad'),
  rent: expense('Rent', 'Loyer', 'Alquiler'),
  repairs: expense(
    'Repairs and maintenance',
    'Réparations et entretien',
    'Reparaciones y mantenimiento',
  ),
  shipping: expense('Shipping', 'Livraison', 'Envíos'),
  software: expense('Software', 'Logiciels', 'Software'),
  supplies: expense('Supplies', 'Fournitures', 'Suministros'),
  'taxes-licenses': expense(
    'Business taxes and licenses',
    'Taxes d’affaires et permis',
    'Impuestos y licencias del negocio',
  ),
  travel: expense('Travel', 'Déplacements', 'Viajes'),
  utilities: expense('Utilities', 'Services publics', 'Servicios públicos'),
  'vehicle-fuel': expense('Vehicle fuel', 'Carburant du véhicule', 'Combustible del vehículo'),
  'vehicle-insurance': expense('Vehicle insurance', 'Assurance du véhicule', 'Seguro del vehículo'),
  'vehicle-lease': expense('Vehicle lease', 'Location du véhicule', 'Arrendamiento del vehículo'),
  'vehicle-loan-interest': expense(
    'Vehicle loan interest',
    'Intérêts du prêt auto',
    'Intereses del préstamo del vehículo',
  ),
  'vehicle-maintenance': expense(
    'Vehicle maintenance',
    'Entretien du véhicule',
    'Mantenimiento del vehículo',
  ),
  'vehicle-registration': expense(
    'Vehicle registration',
    'Immatriculation du véhicule',
    'Registro del vehículo',
  ),
  wages: expense('Wages', 'Salaires', 'Salarios'),
  'other-expenses': expense('Other expenses', 'Autres dépenses', 'Otros gastos'),

  transfer: outside('Transfer', 'Virement interne', 'Transferencia'),
  'owner-draw': outside('Owner’s draw', 'Retrait du propriétaire', 'Retiro del propietario'),
  'owner-contribution': outside(
    'Owner’s contribution',
    'Apport du propriétaire',
    'Aporte del propietario',
  ),
  loan: outside('Loan principal', 'Capital d’un prêt', 'Capital de préstamo'),
  'sales-tax': outside('Sales tax', 'Taxes de vente', 'Impuesto sobre las ventas'),
  equipment: outside('Equipment', 'Équipement', 'Equipo'),
};

export type CategoryKey = keyof typeof CATEGORIES;
export const CATEGORY_KEYS = Object.keys(CATEGORIES) as CategoryKey[];
export const CategoryKey = z.enum(CATEGORY_KEYS);

const UNCATEGORIZED: Translated = {
  en: 'Uncategorized',
  fr: 'Sans catégorie',
  es: 'Sin categoría',
};

export const categoryKind = (key: CategoryKey) => CATEGORIES[key].kind;

export const categoryName = (key: CategoryKey | null, language: Language) =>
  (key ? CATEGORIES[key].name : UNCATEGORIZED)[language];

/** Every category, in that language's alphabetical order. */
export const categoriesByName = memoize((language: Language) =>
  [...CATEGORY_KEYS].sort((a, b) =>
    categoryName(a, language).localeCompare(categoryName(b, language), LOCALES[language]),
  ),
);
