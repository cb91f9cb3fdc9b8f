/** What the dev panel can make the stand-in payment processor do, with each button's label. */
export const PROCESSOR_CONTROLS = {
  settle: 'Settle a pending payment',
  fail: 'Fail a pending payment',
  holdFees: 'Hold fees back',
  reportFees: 'Report late fees',
  failRefund: 'Fail a refund',
  dispute: 'Open a dispute',
  winDispute: 'Win it',
  loseDispute: 'Lose it',
  payOut: 'Pay out',
  approve: 'Approve the account',
};

export type ProcessorControl = keyof typeof PROCESSOR_CONTROLS;
