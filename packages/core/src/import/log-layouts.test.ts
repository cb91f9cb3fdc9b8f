import { expect, it } from 'vitest';
import { readFile } from '../../../../test/support/files';

const MILE = 1609.344;

// Every layout is invented, and holds a business trip of 12.5 and a personal one of 3.
it.each([
  [
    'a title, times in their own columns and a total',
    MILE,
    `Mileage report 2026
    Date,Start Time,End Time,Start Location,End Location,Distance (mi),Type,Purpose,Value
    11/16/2026,8:05 AM,8:30 AM,Shop,Orr Dental,12.5,Business,Repair,$9.50
    11/17/2026,12:10 PM,12:20 PM,Home,Gym,3,Personal,,$0.00
    Total,,,,,15.5,,,$9.50`,
  ],
  [
    'the class under Purpose',
    MILE,
    `Value,Miles,Date,From,To,Purpose,Business Line,Notes,Time Started,Time Ended
    9.50,12.5,"Mon, Nov 16, 2026",Shop,Orr Dental,Work,Plumbing,Repair,08:05,08:30
    0,3.0,"Tue, Nov 17, 2026",Home,Gym,Personal,,,12:10,12:20`,
  ],
  [
    'odometer readings only',
    MILE,
    `Date,Destination,Business Purpose,Starting Mileage,Ending Mileage (miles),Business?
    11/16/26,Orr Dental,Repair,"41,200.0","41,212.5",Yes
    11/17/26,Gym,,"41,212.5","41,215.5",No`,
  ],
  [
    'a column for each class',
    1000,
    `Date,Destination,Reason,Business km,Personal km
    2026-11-16,Orr Dental,Repair,12.5,
    2026-11-17,Gym,,,3`,
  ],
  [
    'the unit in each cell',
    1000,
    `startedAt,endedAt,startAddress,endAddress,distance,classification,comment
    2026-11-16T08:05:00-05:00,2026-11-16T08:30:00-05:00,Shop,Orr Dental,12.5 km,business,Repair
    2026-11-17T12:10:00-05:00,2026-11-17T12:20:00-05:00,Home,Gym,3km,personal,`,
  ],
  [
    'French words and decimal commas',
    1000,
    `Date;Heure de départ;Départ;Arrivée;Motif;Catégorie;Kilométrage
    16/11/2026;8 h 05;Shop;Orr Dental;Repair;Affaires;12,5
    17/11/2026;12 h 10;Maison;Gym;;Personnel;3`,
  ],
  [
    'a rate and an amount',
    MILE,
    `Trip Date,Description,Destination,Category,Mileage,Unit,Rate,Amount
    2026-11-16,Repair,Orr Dental,Business,12.5,mi,0.76,9.50
    2026-11-17,,Gym,Commute,3,mi,0,0`,
  ],
])('reads a log with %s', async (_, metersPerUnit, text) => {
  const { kind, rows, unreadable, topics } = await readFile(text);
  expect({ kind, unreadable, topics }).toEqual({ kind: 'trips', unreadable: [], topics: [] });
  expect(rows).toMatchObject([
    {
      date: '2026-11-16',
      meters: expect.closeTo(12.5 * metersPerUnit),
      class: 'business',
      endLabel: 'Orr Dental',
      purpose: 'Repair',
      startMinute: /8.{1,3}05/.test(text) ? 8 * 60 + 5 : null,
    },
    { date: '2026-11-17', meters: expect.closeTo(3 * metersPerUnit), class: 'personal' },
  ]);
});

it('asks for a unit that the log never names, and guesses the country’s', async () => {
  const text = 'Date,To,Distance\n2026-11-16,Orr Dental,10';
  expect(await readFile(text, 'CA')).toMatchObject({ meters: 10_000, topics: ['unit'] });
  expect(await readFile(text, 'CA', { unit: 'mi' })).toMatchObject({ meters: 10 * MILE });
});

it('leaves a trip unclassified when the log doesn’t say, and lists bad distances', async () => {
  const { rows, unreadable } = await readFile(`
    Date,To,Miles
    2026-11-16,Orr Dental,10
    2026-11-17,Elm St,far
    2026-11-18,Elm St,-4
    2026-11-19,Elm St,41200`);
  expect(rows).toMatchObject([{ class: 'unclassified' }]);
  expect(unreadable.map(({ line, why }) => `${line} ${why}`)).toEqual([
    '3 distance',
    '4 distance',
    '5 distance',
  ]);
});

it('takes thousands under an m for metres, even where miles are usual', async () => {
  expect((await readFile('date,distance_m\n2026-11-16,4200')).rows).toMatchObject([
    { meters: 4200 },
  ]);
});

it('reads an m as metres among kilometres, and won’t guess among miles', async () => {
  const log = (unit) => `Date,To,Distance\n2026-11-16,Shop,2 ${unit}\n2026-11-17,Bank,850 m`;
  expect((await readFile(log('km'))).rows).toMatchObject([{ meters: 2000 }, { meters: 850 }]);
  expect((await readFile(log('mi'))).unreadable).toMatchObject([{ why: 'distance' }]);
});

it.each([
  ['bare', 'Date,Purpose,Start,End,Total'],
  ['stacked', 'Date,Purpose,Odometer,,Miles\n,,Start,Stop,this trip'],
])('reads a paper logbook’s %s headings', async (_, header) => {
  const { rows } = await readFile(`${header}\n11/16/2026,Repair,45210,45230,20`);
  expect(rows).toMatchObject([{ meters: expect.closeTo(20 * MILE), purpose: 'Repair' }]);
});

it.each([
  ['date,distance_m', '12000'],
  ['Date,One-way km,Round trip?,Total km', '6,Yes,12'],
  ['Date,Opening KMs,Closing KMs', '45210,45222'],
  ['Date,Km au départ,Km à l’arrivée,Km parcourus', '45210,45222,12'],
  ['Date,Number of km,Distance to date', '12,340'],
  ['', 'Home,Shop,12 km'],
])('finds 12 km under %s', async (header, cells) => {
  const { rows } = await readFile(`${header}\n2026-11-16,${cells}`, 'CA');
  expect(rows).toMatchObject([{ meters: 12_000 }]);
});
