import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { extractReading } from './extract';
import { Reading } from './reading';

/** Lines are parted by `;` and columns by `|`. A line that starts with `^` is in large print. */
function boxesOf(receipt, slant = 0) {
  let top = 0;
  return receipt.split(/\s*[;\n]\s*/).flatMap((line) => {
    const height = line.startsWith('^') ? 40 : 20;
    const columns = line.replace('^', '').split(' | ');
    top += height + 4;
    return columns.map((text, index) => {
      const width = text.length * 9;
      const x = columns.length === 1 ? 200 : index === 0 ? width / 2 : 400 - width / 2;
      const y = top - height / 2 + x * Math.tan(slant);
      return { text, x, y, width, height, angle: slant, confidence: height > 20 ? 0.97 : 0.99 };
    });
  });
}

const read = (receipt, country = 'US', slant = 0) =>
  extractReading(boxesOf(receipt, slant), { country, today: '2026-12-20' });

describe('the total', () => {
  test.each([
    [
      'is not the cash tendered',
      'Subtotal | 9.00; Tax | 0.72; Total | 9.72; Cash | 20.00; Change | 10.28',
      972,
    ],
    [
      'is not a total of what was tendered',
      'Total | 9.72; Total Tendered | 20.00; Change | 10.28',
      972,
    ],
    [
      'is not an amount paid that got change',
      'Total | 9.72; Amount Paid | 20.00; Change Due | 10.28',
      972,
    ],
    [
      'is tendered less change when it is smudged',
      'Total | 9.7?; Cash | 20.00; Change | 10.28',
      972,
    ],
    ['is subtotal plus tax when it is torn off', 'Bolts | 9.00; Subtotal | 9.00; Tax | 0.72', 972],
    [
      'is put right by the other figures',
      'Subtotal | 9.00; Tax | 0.72; Total | 9.12; Visa | 9.72',
      972,
    ],
    [
      'includes a tip added below',
      'Subtotal | 20.00; Tax | 1.60; Total | 21.60; Visa | 21.60; Tip | 4.00; Total | 25.60',
      2560,
    ],
    [
      'includes a tip that nothing sums',
      'Subtotal | 20.00; Tax | 1.60; Total | 21.60; Tip | 4.00',
      2560,
    ],
    [
      'includes a gratuity',
      'Subtotal | 100.00; Tax | 8.00; 18% Gratuity | 18.00; Total | 126.00',
      12600,
    ],
    [
      'leaves out suggested tips',
      'Total | 20.00; Suggested tip; 18% Tip 3.60 | Total 23.60; 20% Tip 4.00 | Total 24.00',
      2000,
    ],
    [
      'leaves out a tip guide with no heading',
      'Subtotal | 18.00; Tax | 2.00; Total | 20.00; 20% Tip | 4.00; Total with 20% tip | 24.00',
      2000,
    ],
    ['is the grand total', 'Total | 27.48; Sales Tax | 2.67; Grand Total | 30.15', 3015],
    ['follows a discount', 'Total | 30.00; Discount | 5.00; Tax | 2.00; Amount Due | 27.00', 2700],
    [
      'is not the savings or a card’s balance',
      'Balance | 12.40; Total Savings | 31.00; Gift Card Balance | 87.60',
      1240,
    ],
    ['leaves out cash back', 'Total | 12.40; Cash Back | 40.00; Total Debit | 52.40', 1240],
    [
      'is whole when two cards paid it',
      'Total | 80.00; Visa | 40.00; Visa | 40.00; Balance Due | 0.00',
      8000,
    ],
    [
      'is a hotel’s payment',
      'Room Charge | 140.00; Occupancy Tax | 21.00; Visa | -161.00; Balance | 0.00',
      16100,
    ],
    ['is not the tax that it includes', 'Total includes GST of | 1.00; Total | 21.00', 2100],
    [
      'is the card price when a card paid',
      'Subtotal | 20.00; Tax | 1.60; Cash Total | 21.60; Card Total | 22.46; Visa | 22.46',
      2246,
    ],
    ['has thousands', 'Total | $1,204.50', 120450],
    ['has French thousands', 'Montant total | 1 204,50 $', 120450],
    ['may be whole dollars', 'Parking; Total | $12', 1200],
    ['may stand under its label', 'Hat | 25.00; ^TOTAL; ^$20.00', 2000],
    ['survives a $ read as 5', 'Subtotal | $11.89; Tax | 50.96; Total | 512.85', 1285],
    ['keeps a true 5', 'Subtotal | 510.00; Tax | 51.00; Total | 561.00', 56100],
    ['survives slips', 'Hat | 25.00; T0TA1 | $2O.50', 2050],
    [
      'is not a phone number, date, rate or volume',
      '512.555.0142; 03.14.2026; Tax 8.25%; 12.026 G',
      null,
    ],
  ])('%s', (_, receipt, totalCents) => expect(read(receipt).totalCents).toBe(totalCents));

  test('stays with its label on a slanted photo', () => {
    expect(
      read('Savings today | 50.00; Total to pay | 12.00; Points balance | 70.00', 'US', 0.09)
        .totalCents,
    ).toBe(1200);
  });

  test('is doubtful unless something bears it out', () => {
    expect(read('Total | 9.72').doubtful).toContain('amount');
    expect(read('Subtotal | 9.00; Tax | 0.72; Total | 9.72').doubtful).toEqual([]);
    const misread = 'Subtotal | 9.08; Tax | 0.72; Total | 89.72; Visa | 89.72';
    expect(read(misread).doubtful).toContain('amount');
  });

  test.each([
    ['Subtotal | -9.00; Tax | -0.72; Total | -9.72', true],
    ['Subtotal | 9.00-; Tax | 0.72-; Balance | 9.72-', true],
    ['VISA REFUND; Amount | 9.72', true],
    ['Total | 9.72; Visa | -9.72', false],
    ['Total-----9.72', false],
    ['No refund | Paid 9.72', false],
    ['REFUND; Saw | -20.00; SALE; Drill | 29.72; Total | 9.72', false],
  ])('of %s is money back: %s', (receipt, isRefund) =>
    expect(read(receipt)).toMatchObject({ totalCents: 972, isRefund }),
  );

  test('from abroad keeps its currency, and is doubtful', () => {
    const reading = read(
      'Elm Cafe; Ottawa ON K1P 5G4; Subtotal | 10.00; HST | 1.30; Total | 11.30',
    );
    expect(reading).toMatchObject({
      currency: 'CAD',
      doubtful: expect.arrayContaining(['amount']),
    });
  });
});

test.each([
  ['US', 'Subtotal | 100.00; State Tax | 4.00; City Tax | 4.00; Total | 108.00', [0, 0, 800]],
  [
    'US',
    'Subtotal | 100.00; Tax 1 | 6.00; Tax 2 | 2.00; Total Tax | 8.00; Total | 108.00',
    [0, 0, 800],
  ],
  [
    'CA',
    'Subtotal | 100.00; GST 5% | 5.00; PST 7% | 7.00; Total | 112.00; GST# 123456789',
    [500, 0, 700],
  ],
  [
    'CA',
    'Sous-total | 20,00 $; T.P.S. | 1,00 $; T.V.Q. | 2,00 $; Total | 23,00 $; TPS: 1,00 $ | TVQ: 2,00 $',
    [100, 200, 0],
  ],
  [
    'CA',
    'Room | 150.00; GST | 7.50; Room | 150.00; GST | 7.50; Total GST | 15.00; Total | 315.00',
    [1500, 0, 0],
  ],
  ['US', 'Subtotal: 21.98 | Tax: 1.32; Total | 23.30', [0, 0, 132]],
  ['CA', 'Sous-total | 100,00; TPS+TVQ | 14,98; Total | 114,98', [500, 998, 0]],
  ['US', 'Box | 6.00 TX; Subtotal | 37.55; Tax | 0.59; Total | 38.14', [0, 0, 59]],
  ['CA', 'Fuel | 56.50; Total | 56.50; HST included | 6.50', [650, 0, 0]],
  ['CA', 'Subtotal | 100.00; Tax | 13.00; Total | 113.00', [1300, 0, 0]],
])('taxes in %s: %s', (country, receipt, taxes) => {
  const { gstCents, qstCents, otherTaxCents } = read(receipt, country);
  expect([gstCents, qstCents, otherTaxCents]).toEqual(taxes);
});

test.each([
  ['US', '3/4/26 1:20 PM', '2026-03-04'],
  ['US', '03-04-2026', '2026-03-04'],
  ['US', '03/04/2612:30', '2026-03-04'],
  ['US', "Mar04'26 01:20PM", '2026-03-04'],
  ['US', "Chk 12 Mar04'26 01:20PM", '2026-03-04'],
  ['US', "4 Mar'26 13:20", '2026-03-04'],
  ['US', 'WED MAR 4 13:20:05 2026', '2026-03-04'],
  ['US', 'WEDMARCH 4,2026', '2026-03-04'],
  ['US', 'March 4th, 2026', '2026-03-04'],
  ['US', '04-Mar-2026 1:20:05P', '2026-03-04'],
  ['US', 'Return by 06/02/2026; O3/O4/26', '2026-03-04'],
  ['US', 'Due date: April 3, 2026; Invoice date: March 4, 2026', '2026-03-04'],
  ['US', "Ju104'26 01:20PM", '2026-07-04'],
  ['US', '03/04/2826', '2026-03-04'],
  ['US', 'Due date | Invoice date; 04/03/26 | 03/04/26; 2% off if paid by 03/14/26', '2026-03-04'],
  ['US', '3/3/26 Room | 140.00; 3/3/26 Tax | 21.00; 3/4/26 Visa | -161.00; 3/4/26', '2026-03-04'],
  ['US', 'Offer expires 04/30/2026', null],
  ['US', '02/30/2026; 01/15/2031; 512-555-0142', null],
  ['CA', 'MAR 11 AOÛT 2026', '2026-08-11'],
  ['CA', 'le 1er févr. 2026', '2026-02-01'],
  ['CA', '19 jui1. 2026', '2026-07-19'],
  ['CA', '26/03/14 13:20', '2026-03-14'],
  ['CA', '14/03/2026 13:20', '2026-03-14'],
  ['CA', '04/03/2026 13:20; 2026/03/04', '2026-03-04'],
])('the date in %s: %s', (country, receipt, date) =>
  expect(read(receipt, country).date).toBe(date),
);

test('a date that reads two ways is doubtful in Canada only', () => {
  expect(read('03/04/2026 13:20', 'CA').doubtful).toEqual(['date']);
  expect(read('03/04/2026 13:20', 'US').doubtful).toEqual([]);
});

const ADDRESS = '418 Alder Street; Austin, TX 78704';

test.each([
  [`CUSTOMER COPY; MOSS & FERN, LLC; ${ADDRESS}`, 'Moss & Fern'],
  [`^Order 52; Welcome to Kestrel; ${ADDRESS}`, 'Kestrel'],
  [`^BLUE; ^HERON; Good things since always!; ${ADDRESS}`, 'Blue Heron'],
  [`ANA'S; MEXICAN FOOD; ${ADDRESS}`, "Ana's Mexican Food"],
  [`THE CORNER TABLE; ${ADDRESS}`, 'The Corner Table'],
  [`5TH STREET GRILL; ${ADDRESS}`, '5TH Street Grill'],
  [`PHO 88; ${ADDRESS}`, 'Pho 88'],
  [`MCDONALDS #4410; ${ADDRESS}`, 'McDonald’s'],
  [`${ADDRESS}; Total | 5.00; Thank you for shopping at; Kestrel Supply!`, 'Kestrel Supply'],
  [`${ADDRESS}; Total | 5.00; Tell us at www.autozonecares.com`, 'AutoZone'],
  [`Kestrel; ${ADDRESS}; Total | 5.00; facebook.com/k; Order on doordash.com`, 'Kestrel'],
  [`www.elmtavern.com; ${ADDRESS}`, 'Elm Tavern'],
  [`HOME OF THE GIANT BURRITO; KESTREL; ${ADDRESS}`, 'Kestrel'],
  [`Depuis 1952; LAVOIE; 12, rue Roy; Laval (Québec)`, 'Lavoie'],
  [`Fresh from scratch daily; ${ADDRESS}; Soup | 5.00; Thanks for dining at Kestrel`, 'Kestrel'],
  [`at The Elm Hotel; ${ADDRESS}; Soup | 5.00; Thanks for dining at Kestrel`, 'Kestrel'],
  [`${ADDRESS}; Total | 5.00; www.aldisurvey.com`, 'Aldi'],
  [`www.pinecrestlodge.com; ${ADDRESS}`, 'Pinecrest Lodge'],
  [`Kestrel | Repair 0rder #228; ${ADDRESS}`, 'Kestrel'],
  [`${ADDRESS}; Soup | 5.00; Thanks for joining us at Kestrel`, 'Kestrel'],
  [`${ADDRESS}; Cash; Total | 5.00; Cash | 5.00`, null],
  [`Code: 4412-0098; ${ADDRESS}`, null],
  [`CHEZ LAVOIE; Bistro de quartier; ${ADDRESS}`, 'Chez Lavoie'],
  [`^CARRY OUT; Kestrel; ${ADDRESS}`, 'Kestrel'],
  ['PLACE FACE UP ON DASH; City of Kestrel; Lot 12; Paid | 4.00', 'City of Kestrel'],
  ['--ORIGINAL--; MED# 4K12; DRIVER: 51234; Fare | 14.50', null],
  [`TOTAL TIRE & LUBE; ${ADDRESS}`, 'Total Tire & Lube'],
  [`#1182 KESTREL MARKET; ${ADDRESS}`, 'Kestrel Market'],
  ['Kestrel - 418 Alder St; Austin, TX', 'Kestrel'],
  ['Kestrel Cafe Tel: 512-555-0142', 'Kestrel Cafe'],
  [`Kestrel 5th Ave; ${ADDRESS}`, 'Kestrel 5th Ave'],
  ['418 ALDER ST; AUSTIN TX 78704; KESTREL PETROLEUM', 'Kestrel Petroleum'],
  [`JKL HOLDINGS LLC; DBA KESTREL GRILL; ${ADDRESS}`, 'Kestrel Grill'],
  [`kestrel; Union Square; ${ADDRESS}`, 'kestrel'],
  [`K E S T R E L; ${ADDRESS}`, 'Kestrel'],
  [`^JJ; Fish & Chicken; ${ADDRESS}`, 'JJ Fish & Chicken'],
  [`^Kcstrol; Kestrel; ${ADDRESS}`, 'Kestrel'],
  [`Michael's on Main; ${ADDRESS}; Total | 5.00; www.michaelsonmain.com`, "Michael's on Main"],
  [`${ADDRESS}; Total | 5.00; www.kestrelcafe.com`, 'Kestrel Cafe'],
  [
    `Dana Roy | Room No. 214; 12 Oak Rd; Visa | -140.00; Kestrel Hotel; ${ADDRESS}`,
    'Kestrel Hotel',
  ],
  [`Table 4; Dana; Soup | 5.00; Kestrel; ${ADDRESS}; Tip 18% | 0.90`, 'Kestrel'],
  [`${ADDRESS}; Total | 5.00; Join Kestrel Rewards; kestrel.com`, 'Kestrel'],
  [`KESTREL'S; HAMBURGERS; ${ADDRESS}`, "Kestrel's Hamburgers"],
  [`^Expect more.; ^Pay less.; ${ADDRESS}`, 'Target'],
  ['GET OUR APP; AND SAVE MORE; Kestrel Grocery; Milk | 5.00', 'Kestrel Grocery'],
  [`${ADDRESS}; Total | 5.00; opinions.com`, null],
  [`KESTREL 4111 1111 1111 1111; ${ADDRESS}`, 'Kestrel'],
  [`SALES RECEIPT; ${ADDRESS}; Server: Dana; Soup | 5.00; Thank you for visiting us!`, null],
])('the merchant of: %s', (receipt, merchant) => expect(read(receipt).merchant).toBe(merchant));

test.each([
  `A Kind Word In Every Aisle; ${ADDRESS}`,
  `Riverside Plaza; ${ADDRESS}`,
  `Slow And Smoky; ${ADDRESS}; Soup | 5.00; Thanks for dining at Kestrel`,
])('the merchant is doubtful in: %s', (receipt) =>
  expect(read(receipt).doubtful).toContain('merchant'),
);

test.each([
  ['Kestrel; PREPAY CA #03 | 35.00', 'vehicle-fuel'],
  ['Kestrel; Chk 22 | Tb1 41/1', 'meals'],
  [`Kestrel; Elm Intl Airport Level B; ${ADDRESS}; Bowl | 9.00; Drink | 3.00`, 'meals'],
  ['Kestrel; Eggs | 4.00; Fuel points earned 12', null],
  ['Kestrel; Pump 4; Gallons | 9.120', 'vehicle-fuel'],
  ['Kestrel; Pompe 2; Ordinaire | 31,204 L', 'vehicle-fuel'],
  ['Costco; Pump 4; Price/Gal | 3.199', 'vehicle-fuel'],
  ['Costco; Pizza | 9.99; Chicken | 4.99; Coffee | 12.99; Beer | 20.00; Rice | 8.00', 'supplies'],
  ['The Home Depot; Sump pump | 89.00; Paint 5 gallons | 99.00', 'materials'],
  ['Kestrel; Table 4; Guests: 2', 'meals'],
  ['Kestrel Hotel; Server: Dana; Table 4', 'meals'],
  ['Kestrel; Folio 1182; Room Charge | 140.00', 'travel'],
  ['Kestrel; Fare | 14.50; Tip | 3.00', 'travel'],
  ['Kestrel; Entry time 08:02; Parking fee | 12.00', 'parking-tolls'],
  ['Kestrel; Widget | 12.00', null],
])('the category of: %s', (receipt, category) => expect(read(receipt).category).toBe(category));

test('any text gives a valid reading, with no card number in it', () => {
  const words = fc.constantFrom(
    'Total',
    'Tip',
    'Tax',
    'Cafe',
    'Welcome to',
    '9999999.99',
    '-0.01',
    '4111111111111111',
    '4111 1111 1111 1111',
    ' | ',
    ';',
  );
  fc.assert(
    fc.property(
      fc.array(fc.oneof(words, fc.string({ unit: 'grapheme' })), { maxLength: 40 }),
      (parts) => {
        const reading = Reading.parse(read(parts.join(' ')));
        expect(JSON.stringify(reading)).not.toMatch(/1111 ?1111/);
      },
    ),
  );
});
