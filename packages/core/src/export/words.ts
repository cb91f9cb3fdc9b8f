import type { Translated } from '../language';

const en = {
  date: 'Date',
  section: 'Section',
  remark: 'Remark',
  total: 'Total',
  id: 'Record ID',
  summary: 'Summary',
  needsReview: 'Needs review',
  nothingToReview: 'Nothing awaits review.',
  noTax:
    'These records are organized for an accountant. They calculate no tax and are not a return.',
  period: (from: string, to: string) => `${from} to ${to}`,
  exported: (day: string, time: string) => `Exported ${day}, ${time}`,
  page: (page: number, count: number) => `Page ${page} of ${count}`,
};

/** The wording that all reports share. */
export const REPORT_WORDS: Translated<typeof en> = {
  en,
  fr: {
    date: 'Date',
    section: 'Section',
    remark: 'Remarque',
    total: 'Total',
    id: 'Identifiant',
    summary: 'Sommaire',
    needsReview: 'À réviser',
    nothingToReview: 'Rien n’est à réviser.',
    noTax:
      'Ces registres sont classés pour un comptable. Ils ne calculent aucun impôt et ne sont pas une déclaration.',
    period: (from, to) => `Du ${from} au ${to}`,
    exported: (day, time) => `Exporté le ${day} à ${time}`,
    page: (page, count) => `Page ${page} de ${count}`,
  },
  es: {
    date: 'Fecha',
    section: 'Sección',
    remark: 'Observación',
    total: 'Total',
    id: 'Identificador',
    summary: 'Resumen',
    needsReview: 'Por revisar',
    nothingToReview: 'No hay nada por revisar.',
    noTax:
      'Estos registros están organizados para un contador. No calculan impuestos ni son una declaración.',
    period: (from, to) => `Del ${from} al ${to}`,
    exported: (day, time) => `Exportado el ${day}, ${time}`,
    page: (page, count) => `Página ${page} de ${count}`,
  },
};
