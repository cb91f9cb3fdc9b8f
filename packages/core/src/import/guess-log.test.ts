import { describe, expect, it } from 'vitest';
import { readFile } from '../../../../test/support/files';
import { withColumn } from './mapping';

describe('a logbook', () => {
  it.each([
    ['Category', 'Business - Delivery', 'Personal (errands)'],
    ['Personal?', 'No', 'Yes'],
    ['is_business', '1', '0'],
    ['Business,Personal', 'X,', ',X'],
  ])('gives the class under %s', async (headers, business, personal) => {
    const { rows } = await readFile(
      `Date,Miles,${headers}\n2026-11-16,12,${business}\n2026-11-17,3,${personal}`,
    );
    expect(rows).toMatchObject([{ class: 'business' }, { class: 'personal' }]);
  });

  it.each([
    ['Route,Km', 'Shop to Orr Dental,12', { startLabel: 'Shop', endLabel: 'Orr Dental' }],
    ['Food km,Parcel km,Total km', '9,3,12', { meters: 12_000 }],
    ['Destination,Km', 'Trip to Orr,12', { startLabel: null, endLabel: 'Trip to Orr' }],
    ['To,Km,Rate,Mileage expense', 'Orr,12,0.70,8.40', { meters: 12_000 }],
    ['Km,Previous,Total km', '12,100,112', { meters: 12_000 }],
    ['Business km,Personal vehicle?', '12,Yes', { class: 'business' }],
    ['One-way km,Round trip?', '6,Yes', { meters: 12_000 }],
    ['Business km,Commuting km', '0,12', { meters: 12_000, isCommute: true }],
    ['Km,Category,Purpose', '12,Business,Business', { class: 'business', purpose: null }],
  ])('is understood under %s', async (headers, cells, trip) => {
    expect((await readFile(`Date,${headers}\n2026-11-16,${cells}`)).rows).toMatchObject([trip]);
  });

  it.each([
    ['Total km', 8000],
    ['Reimbursable km', 10_000],
  ])('takes a commute only from a distance that holds it: %s', async (header, meters) => {
    const { rows } = await readFile(`Date,${header},Commute km\n2026-11-16,10,2`);
    expect(rows).toMatchObject([{ meters }, { meters: 2000, isCommute: true }]);
  });

  it.each([
    ['Km there,Km back', ['10,11'], [10, 11], ['more-distances']],
    ['Km aller,Km retour', ['10,11'], [11, 10], ['more-distances']],
    ['One-way km,Return km', ['10,20'], [20], ['more-distances']],
    ['Food km,Parcel km', ['40,12', ',33'], [40, 12, 33], ['more-distances']],
    ['Online km,Busy km', ['40,31'], [40], ['more-distances']],
    ['Distance (km),Distance (mi)', ['16,10'], [16], []],
    ['Km,Trips,Total', ['10,3,30'], [30], []],
    ['Km,Rate,Total', ['10,0.70,7.00'], [10], []],
    ['Km,Trips', ['10,3'], [10], ['repeats']],
    ['Round trip km,Trips', ['10,3', '7,1'], [30, 7], ['repeats']],
    ['One-way km,Round trips', ['10,3'], [60], ['repeats']],
    ['Km,Round trip', ['10,Yes'], [10], ['repeats']],
    ['Km de negocio,Km personales', ['30,4'], [30, 4], []],
    ['To,Km', ['Orr,10', 'Kim,7', 'November total,17'], [10, 7], []],
  ])('counts every kilometre once under %s', async (headers, lines, kilometres, topics) => {
    const rows = lines.map((line) => `2026-11-16,${line}`);
    expect(await readFile([`Date,${headers}`, ...rows].join('\n'))).toMatchObject({
      rows: kilometres.map((km) => ({ meters: km * 1000 })),
      topics,
    });
  });

  it('doubles the round trips when the owner says that the distances are one way', async () => {
    const file = 'Date,Km,Round trip\n2026-11-16,10,Yes\n2026-11-17,7,No';
    const { rows } = await readFile(file, 'CA', { repeatsColumn: 2 });
    expect(rows).toMatchObject([{ meters: 20_000 }, { meters: 7000 }]);
  });

  it.each([
    'Week of,Mon,Tue,Wed,Thu,Fri,Total km\n2026-12-28,4,,,,6,10',
    'Kilometres driven\nWeek ending,Monday,Tuesday,Wednesday,Thursday,Friday,Total\n2027-01-03,4,,,,6,10',
  ])('dates each day of a row for the week', async (file) => {
    expect((await readFile(file)).rows).toMatchObject([
      { date: '2026-12-28', meters: 4000 },
      { date: '2027-01-01', meters: 6000 },
    ]);
  });

  it.each([
    ['Van,,,Prius', { vehicleName: 'Prius' }],
    ['Business,,,Personal', { vehicleName: null, class: 'personal' }],
    ['November,,,December', { vehicleName: null }],
  ])('is read from tables side by side under %s', async (titles, second) => {
    const { rows } = await readFile(`${titles},\nDate,Km,,Date,Km\n2026-11-16,12,,2026-12-17,12`);
    expect(rows).toMatchObject([{ date: '2026-11-16' }, { date: '2026-12-17', ...second }]);
  });

  it('counts a week once when the owner chooses its total as the distance', async () => {
    const file = 'Week of,Mon,Tue,Wed,Thu,Fri,Total km\n2026-12-28,4,,,,6,10';
    const chosen = withColumn((await readFile(file)).mapping, 'distance', 6);
    expect((await readFile(file, 'US', chosen)).rows).toMatchObject([{ meters: 10_000 }]);
  });

  it('is split at its semicolons where a time comes before decimal commas', async () => {
    const { rows } = await readFile('Date;Vers;Km;Taux\n2026-11-16 08:10;Orr;5,2;0,73', 'CA');
    expect(rows).toMatchObject([{ meters: 5200 }]);
  });

  it('needs no headers where it has odometer readings', async () => {
    const { rows } = await readFile(
      '2026-11-16,Orr Dental,45210,45222\n2026-11-17,Gym,45300,45303',
      'CA',
    );
    expect(rows).toMatchObject([{ meters: 12_000, endLabel: 'Orr Dental' }, { meters: 3000 }]);
  });
});
