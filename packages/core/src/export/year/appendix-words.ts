import type { Translated } from '../../language';
import { YEAR_WORDS } from './words';

const en = {
  ...YEAR_WORDS.en,
  salesTax: 'Sales tax',
  collected: 'Collected',
  paidOnPurchases: 'Paid on purchases',
  moneyIn: 'Money in',
  moneyOut: 'Money out',
  registrantNote:
    'Income and expenses are shown without these taxes. The limits on credits for meals and vehicles are left to the accountant.',
  cardPayments: 'Payments taken in the app (Form 1099-K)',
  gross: 'Gross amount (box 1a)',
  refunded: 'Refunds and disputes',
  paidOut: 'Left after refunds and fees',
  contractors: 'Totals by contractor',
  unnamed: 'No name given',
  receipts: 'Receipts',
  archiveName: 'File in the year’s archive',
  noReceipt: (amount: string) => `Expenses of ${amount} or more with no receipt`,
  duplicates: 'Likely duplicates',
  duplicatesNote: 'Both entries of each pair are confirmed, so both are in the totals.',
  archive: 'Year archive',
  missingReceipts: 'Missing receipts',
  missingNote: 'These receipts had not been uploaded by the phone that took them:',
};

/** The wording of what follows the entries in the year's PDF, and of its archive. */
export const APPENDIX_WORDS: Translated<typeof en> = {
  en,
  fr: {
    ...YEAR_WORDS.fr,
    salesTax: 'Taxes de vente',
    collected: 'Perçues',
    paidOnPurchases: 'Payées sur les achats',
    moneyIn: 'Entrées',
    moneyOut: 'Sorties',
    registrantNote:
      'Les revenus et les dépenses sont présentés sans ces taxes. Les limites aux crédits pour les repas et les véhicules sont laissées au comptable.',
    cardPayments: 'Paiements encaissés dans l’application (formulaire 1099-K)',
    gross: 'Montant brut (case 1a)',
    refunded: 'Remboursements et litiges',
    paidOut: 'Reste après remboursements et frais',
    contractors: 'Totaux par sous-traitant',
    unnamed: 'Sans nom',
    receipts: 'Reçus',
    archiveName: 'Fichier dans l’archive de l’année',
    noReceipt: (amount) => `Dépenses de ${amount} ou plus sans reçu`,
    duplicates: 'Doublons probables',
    duplicatesNote:
      'Les deux opérations de chaque paire sont confirmées et entrent donc dans les totaux.',
    archive: 'Archive de l’année',
    missingReceipts: 'Reçus manquants',
    missingNote: 'Ces reçus n’avaient pas été téléversés par le téléphone qui les a pris\u00a0:',
  },
  es: {
    ...YEAR_WORDS.es,
    salesTax: 'Impuesto sobre las ventas',
    collected: 'Cobrado',
    paidOnPurchases: 'Pagado en compras',
    moneyIn: 'Entradas',
    moneyOut: 'Salidas',
    registrantNote:
      'Los ingresos y los gastos se muestran sin estos impuestos. Los límites a los créditos por comidas y vehículos quedan a cargo del contador.',
    cardPayments: 'Pagos cobrados en la app (formulario 1099-K)',
    gross: 'Monto bruto (casilla 1a)',
    refunded: 'Reembolsos y disputas',
    paidOut: 'Resto tras reembolsos y comisiones',
    contractors: 'Totales por contratista',
    unnamed: 'Sin nombre',
    receipts: 'Recibos',
    archiveName: 'Nombre en el archivo del año',
    noReceipt: (amount) => `Gastos de ${amount} o más sin recibo`,
    duplicates: 'Duplicados probables',
    duplicatesNote:
      'Los dos movimientos de cada par están confirmados, así que ambos entran en los totales.',
    archive: 'Archivo del año',
    missingReceipts: 'Recibos faltantes',
    missingNote: 'El teléfono que tomó estos recibos aún no los había subido:',
  },
};
