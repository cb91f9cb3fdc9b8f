import type { Wording } from './en';

const counting = (one: string, other: string) => (digits: string, count: number) =>
  `${digits} ${count < 2 ? one : other}`;

export const fr: Wording = {
  entries: counting('opération', 'opérations'),
  trips: counting('trajet', 'trajets'),
  months: counting('mois', 'mois'),
  unnamed: 'Sans nom',
  income: 'Revenus',
  expense: 'Dépenses',
  profit: 'Bénéfice',
  taxPaidOut: 'Remises ou remboursées',
  weekly: 'chaque semaine',
  monthly: 'chaque mois',
  item: (name, value) => `• ${name}\u00a0: ${value}`,
  heading: (name, period) => `${name}, ${period}\u00a0:`,
  total: (name, period, amount) => `${name}, ${period}\u00a0: ${amount}.`,
  including: (name, period, amount) => `${name}, ${period}\u00a0: ${amount} en tout, dont\u00a0:`,
  totals: (period, income, expenses, profit) =>
    `Pour ${period}, vos revenus sont de ${income} et vos dépenses de ${expenses}, soit un bénéfice de ${profit}.`,
  largestExpenses: (period) => `Principales dépenses, ${period}\u00a0:`,
  comparing: (later, earlier) => `Pour ${later}, par rapport à ${earlier}\u00a0:`,
  compared: (later, earlier, change) => `${later} contre ${earlier}, un écart de ${change}`,
  unfinished: (period) => `La période en cours (${period}) n’est pas terminée.`,
  nothing: (period) => `Rien ne correspond pour ${period}.`,
  found: (period) => `Les éléments les plus récents pour ${period}\u00a0:`,
  recurring: 'Ces frais reviennent régulièrement\u00a0:',
  noRecurring: 'Aucuns frais ne sont revenus régulièrement ces derniers temps.',
  unusual: (period) => `Ce qui ressort en ${period}\u00a0:`,
  aboveUsual: (amount, usual) => `${amount}, contre ${usual} d’habitude`,
  noUnusual: (period) => `Aucune dépense ne ressort en ${period}.`,
  driven: (year, distance, trips) =>
    `En ${year}, vous avez parcouru ${distance} pour affaires, en ${trips}.`,
  deduction: (amount) => `La déduction estimée est de ${amount}, à titre indicatif.`,
  reference: (amount) => `La valeur de référence est de ${amount}. Ce n’est pas une déduction.`,
  noRate: 'Le taux de cette année-là est indisponible.',
  perDistance: (amount) => `Votre bénéfice selon la distance parcourue est de ${amount}.`,
  burn: (period, amount) =>
    `Pour la période ${period}, vos dépenses nettes (dépenses moins revenus) sont de ${amount} par mois.`,
  runway: (cash, runway) => `Avec une encaisse de ${cash}, votre autonomie est de ${runway}.`,
  noBurn: (cash) =>
    `Votre encaisse est de ${cash}, et vos revenus couvrent vos dépenses, sans compter vos retraits personnels.`,
  noBalance: (link) => `Pour voir votre autonomie, saisissez votre ${link}.`,
  balance: 'solde de trésorerie',
  toReview: (entries, trips) => `Vous avez ${entries} à réviser et ${trips} à classer.`,
  proposed: 'Rien ne change tant que vous ne touchez pas Appliquer.',
  noTax:
    'Je ne calcule ni l’impôt ni les taxes à payer. Exportez votre année sous Plus, puis remettez-la à votre comptable ou utilisez un logiciel d’impôt.',
};
