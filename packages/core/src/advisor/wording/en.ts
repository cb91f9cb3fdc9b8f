export const counting = (one: string, other: string) => (digits: string, count: number) =>
  `${digits} ${count === 1 ? one : other}`;

/** The sentences in which tools state what they found. Their arguments are citations. */
export const en = {
  entries: counting('transaction', 'transactions'),
  trips: counting('trip', 'trips'),
  months: counting('month', 'months'),
  unnamed: 'No name',
  income: 'Income',
  expense: 'Expenses',
  profit: 'Profit',
  taxPaidOut: 'Remitted or refunded',
  weekly: 'every week',
  monthly: 'every month',
  item: (name: string, value: string) => `• ${name}: ${value}`,
  heading: (name: string, period: string) => `${name}, ${period}:`,
  total: (name: string, period: string, amount: string) => `${name}, ${period}: ${amount}.`,
  including: (name: string, period: string, amount: string) =>
    `${name}, ${period}: ${amount} in all, including:`,
  totals: (period: string, income: string, expenses: string, profit: string) =>
    `For ${period}, your income is ${income} and your expenses are ${expenses}, for a profit of ${profit}.`,
  largestExpenses: (period: string) => `The largest expenses for ${period}:`,
  comparing: (later: string, earlier: string) => `${later} compared with ${earlier}:`,
  compared: (later: string, earlier: string, change: string) =>
    `${later} against ${earlier}, a change of ${change}`,
  unfinished: (period: string) => `${period} isn’t over yet.`,
  nothing: (period: string) => `Nothing matches for ${period}.`,
  found: (period: string) => `The latest for ${period}:`,
  recurring: 'These charges keep coming back:',
  noRecurring: 'No charge has come back at a steady pace lately.',
  unusual: (period: string) => `What stands out in ${period}:`,
  aboveUsual: (amount: string, usual: string) => `${amount}, against a usual ${usual}`,
  noUnusual: (period: string) => `No spending stands out in ${period}.`,
  driven: (year: string, distance: string, trips: string) =>
    `In ${year} you drove ${distance} for business, in ${trips}.`,
  deduction: (amount: string) => `The estimated deduction is ${amount}, for reference only.`,
  reference: (amount: string) => `The reference value is ${amount}. It isn’t a deduction.`,
  noRate: 'The rate for that year is unavailable.',
  perDistance: (amount: string) => `Your profit for the distance driven is ${amount}.`,
  burn: (period: string, amount: string) =>
    `Over ${period}, your burn rate (expenses less income) is ${amount} a month.`,
  runway: (cash: string, runway: string) => `With ${cash} on hand, your runway is ${runway}.`,
  noBurn: (cash: string) =>
    `You have ${cash} on hand, and your income covers your expenses. That leaves out what you draw for yourself.`,
  noBalance: (link: string) => `To see a runway, enter your ${link}.`,
  balance: 'cash balance',
  toReview: (entries: string, trips: string) =>
    `You have ${entries} to review and ${trips} to classify.`,
  proposed: 'Nothing changes until you tap Apply.',
  noTax:
    'I don’t work out the tax that you owe. Export your year under More, and take it to an accountant or to tax software.',
};

export type Wording = typeof en;
