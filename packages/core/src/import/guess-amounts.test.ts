import { describe, expect, it } from 'vitest';
import { readFile } from '../../../../test/support/files';

describe('a ledger', () => {
  it.each([
    ['Fare,Surge,Tip,Yours', '18.50,0.00,6.00,24.50'],
    ['Hours,Rate,Billed', '0.5,49.00,24.50'],
    ['Gallons,Per gallon,Pump', '7.906,$3.099,24.50'],
    ['Montant HT,TPS,TVQ,Montant TTC', '21.30,1.07,2.13,24.50'],
    ['Amount,Earn rate,Total points', '24.50,2,49'],
    ['Amount,Fee,Settlement amount', '24.50,0.75,23.75'],
    ['Amount,Currency,Billing amount,Billing currency', '21.00,EUR,24.50,USD'],
    ['Amount,Fee,Total', '24.50,0.75,25.25'],
    ['Amount,Tip,Total', '20.00,4.50,24.50'],
    ['Amount,Share,Deductible amount', '24.50,0.5,12.25'],
    ['Amount paid,Billing amount', '24.50,40.00'],
    ['Price,Cost', '24.50,10.00'],
    ['Sales,Refunds,Payments,Net', '30.00,5.50,24.50,24.50'],
    ['Opening,Amount,Closing total', '100.00,24.50,124.50'],
    ['Rebate amount,Amount paid', '0.00,24.50'],
    ['Amount paid,Amount due,Invoice total', '24.50,10.00,34.50'],
    ['Base pay,Tips,Total', '$20.00,$4.50,24.5'],
    ['Total,YTD earnings', '24.5,1200.00'],
    ['Total paid,Invoice total', '24.5,80.00'],
  ])('finds the amount among %s', async (headers, figures) => {
    const { rows } = await readFile(`Date,Name,${headers}\n2026-11-16,Elm,${figures}`);
    expect(rows.map(({ amountCents }) => Math.abs(amountCents))).toEqual([2450]);
  });

  it.each([
    ['Total hours,Rate,Pay', '1.75,14,24.50'],
    ['Regular,Overtime,Total,Earned', '1,0.5,1.5,$24.50'],
    ['Total deliveries,Total time,Earnings', '3,1.5,24.50'],
    ['Units,Unit amount,Extended', '5,4.90,24.50'],
    ['Gross weight,Line haul', '42000,24.50'],
    ['Total hours,Pay,Cost', '1,24.50,5.00'],
  ])('asks which of %s is money, and guesses the likeliest', async (headers, figures) => {
    const { rows, questions } = await readFile(`Date,Name,${headers}\n2026-11-16,Elm,${figures}`);
    expect(rows.map(({ amountCents }) => Math.abs(amountCents))).toEqual([2450]);
    expect(questions).toContainEqual(expect.objectContaining({ topic: 'amount-column' }));
  });

  it('takes whole figures under Income for money in, beside a total of hours', async () => {
    const { rows } = await readFile('Date,Job,Total hours,Income\n2026-11-16,Elm,3,60');
    expect(rows).toMatchObject([{ amountCents: 6000 }]);
  });

  it.each(['Total hours,Pay', 'Deliveries,Earnings'])(
    'books the fuel beside %s',
    async (headers) => {
      const { rows, topics } = await readFile(
        `Date,Job,${headers},Fuel\n2026-11-16,Elm,1,24.50,30.00`,
      );
      expect(rows).toMatchObject([{ amountCents: 2450 }, { amountCents: -3000 }]);
      expect(topics).toContain('columns');
    },
  );

  it('takes no hours for money', async () => {
    const { rows } = await readFile('Date,Student,Hours,Fee\n1/16/26,Orr,1.5,$90');
    expect(rows).toMatchObject([{ amountCents: 9000 }]);
  });
});
