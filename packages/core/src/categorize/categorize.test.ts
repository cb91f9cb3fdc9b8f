import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Name } from '../records/fields';
import { builtInSuggestion, categoryOfMerchant } from './built-in';
import { cleanMerchant } from './merchant';
import { createSuggester, similarEntries } from './suggest';

const line = (descriptor, amountCents = -1000) => ({
  id: descriptor,
  descriptor,
  merchant: cleanMerchant(descriptor),
  amountCents,
});

describe('a merchant’s name', () => {
  it.each([
    ['SQ *MOSS CAFE #12 AUSTIN TX', 'Moss Cafe'],
    ['TST* THE ELM GRILL - SAN DIEGO CA', 'The Elm Grill'],
    ['CHECKCARD 1205 ELM HARDWARE, LLC MESA AZ 24431066', 'Elm Hardware'],
    ['PURCHASE AUTHORIZED ON 11/26 JOE’S DINER SALT LAKE CITY UT S3063 CARD 1234', 'Joe’s Diner'],
    ['ORIG CO NAME:ORR DENTAL       ORIG ID:1234 DESC DATE:', 'Orr Dental'],
    ['ORR DENTAL DES:VENDOR PAY ID:XXXXX0001', 'Orr Dental'],
    ['Zelle payment from MOSS CAFE LLC for "deck"; Conf# a0b0', 'Moss Cafe'],
    ['Interac purchase - 0001 - ELM FUELS', 'Elm Fuels'],
    ['Paiement facture - AccèsD Internet /Ateliers Côté', 'Ateliers Côté'],
    ['Loyer/bail /GESTION CÔTÉ', 'Gestion Côté'],
    ['Virement - AccèsD Internet /à 045678 EOP', 'Virement'],
    ['[PR]CAFÉ DU COIN MONTRÉAL QC', 'Café Du Coin'],
    ['AMZN Mktp US*2K4AB19Z0 Amzn.com/bill WA', 'Amazon'],
    ['WAL-MART #1234', 'Walmart'],
    ['THE HOME DEPOT 6542 DENVER CO', 'The Home Depot'],
    ['UBER   *EATS HELP.UBER.COM CA', 'Uber Eats'],
    ['7-ELEVEN 32145', '7-Eleven'],
    ['Payment to Elm card ending in 8812 12/24', 'Payment to Elm card'],
    ['IRS  USATAXPYMT 2706', 'IRS'],
    ['ELM LUMBER CO', 'Elm Lumber Co'],
    ['THE CORNER STORE 114', 'The Corner Store'],
    ['SHELL BEACH CAFE', 'Shell Beach Cafe'],
    ['小龙坎火锅', '小龙坎火锅'],
    ['  ', null],
  ])('%s is %s', (descriptor, name) => expect(cleanMerchant(descriptor)).toBe(name));

  it('always fits a record', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 400, size: 'max' }), (text) => {
        expect(Name.nullable().safeParse(cleanMerchant(text)).success).toBe(true);
      }),
    );
  });
});

describe('built-in knowledge', () => {
  it.each([
    ['SHELL OIL 57444', 'vehicle-fuel'],
    ['COSTCO GAS #0123', 'vehicle-fuel'],
    ['H-E-B GAS/CARWASH #451', 'vehicle-fuel'],
    ['COSTCO WHSE #0123', 'supplies'],
    ['CANADIAN TIRE #45', 'supplies'],
    ['DELTA AIR 0062345678', 'travel'],
    ['DELTA PLUMBING', 'repairs'],
    ['TACO BELL 0042', 'meals'],
    ['BELL CANADA BPY', 'phone-internet'],
    ['GOOGLE *ADS1234567', 'advertising'],
    ['AIRPORT CAFE', 'meals'],
    ['MAIN ST PARKING GARAGE', 'parking-tolls'],
    ['PIEDMONT NATURAL GAS', 'utilities'],
    ['PAYPAL *MOSSGATECOFFEE 4029357733', 'meals'],
    ['POS DEBIT BRAMBLETON HARDWA', 'supplies'],
    ['Achat /Quincaillerie Côté', 'supplies'],
    ['PNEUS GAGNON LAVAL QC', 'vehicle-maintenance'],
    ['STATIONNEMENT DU VIEUX-PORT', 'parking-tolls'],
    ["Frais d'utilisation", 'bank-fees'],
    ['WIRE TRANSFER FEE', 'bank-fees'],
    ['IRS USATAXPYMT', 'owner-draw'],
    ['CHASE CREDIT CRD AUTOPAY', 'transfer'],
    ['AMEX EPAYMENT ACH PMT', 'transfer'],
    ['Paiement facture /VISA Desjardins', 'transfer'],
    ['Online Transfer to SAV ...1234', 'transfer'],
    ['HOME DEPOT ONLINE PMT', 'transfer'],
    ['LOWES SYNCB PAYMENT', 'transfer'],
    ['CANADIAN TIRE MC PAYMENT', 'transfer'],
    ['COSTCO VISA PAYMENT', 'transfer'],
    ['BILL PAYMENT WALMART MASTERCARD', 'transfer'],
    ['INTERNET BILL PAYMENT MASTERCARD', 'transfer'],
    ['ELM CREDIT UNION AUTOPAY VISA', 'transfer'],
    ['VERIZON VISA SYNCB PAYMENT', 'transfer'],
    ['AMEX EPAYMENT ACH PMT MOSS CAFE', 'transfer'],
    ['GEICO AUTOPAY VISA', 'vehicle-insurance'],
    ['RECURRING PAYMENT STATE FARM MASTERCARD 4410', 'vehicle-insurance'],
    ['ROGERS AUTOPAY VISA', 'phone-internet'],
    ['DUKE ENERGY CREDIT CARD PAYMENT', 'utilities'],
    ['ELM MUTUAL INSURANCE PAYMENT AMEX', 'insurance'],
    ['KESTREL AUTOPAY VISA', undefined],
    ['DUKE ENERGY ONLINE PMT', 'utilities'],
    ['COUNTY TRANSFER STATION ACCT 22', undefined],
    ['VERIZON WIRELESS AUTOPAY', 'phone-internet'],
    ['VISA DEBIT PAYMENT ADOBE', 'software'],
    ['APPLE PAY VISA 1234 MOSS CAFE', 'meals'],
    ['E-TRANSFER TO SAM LEE', undefined],
    ['CHECK 1042', undefined],
  ])('money out to %s suggests %s', (descriptor, categoryKey) => {
    expect(builtInSuggestion(line(descriptor))?.categoryKey).toBe(categoryKey);
  });

  it.each([
    ['PAYMENT - THANK YOU', 'transfer', 'card-payment'],
    ['TRANSFER FROM CHECKING 0042', 'transfer', 'transfer'],
    ['TRANSFER FROM ELM STUDIO CONF# 123', 'sales', 'deposit'],
    ['Zelle payment from MOSS CAFE', 'sales', 'deposit'],
    ['Zelle payment from SAM LEE for "thank you"', 'sales', 'deposit'],
    ['UBER USA 6787 EDI PAYMNT', 'sales', 'platform'],
    ['AMAZON.COM SERVI PMT 0042 PPD ID: 9000000001', 'sales', 'platform'],
    ['AMAZON MKTPL*2K4AB19Z0', 'supplies', 'merchant'],
    ['WAL-MART #1234 DES MOINES IA', 'supplies', 'merchant'],
    ['Zelle payment from BELL 2041', 'sales', 'deposit'],
    ['Zelle payment from ELM MARKET', 'sales', 'deposit'],
    ['THE HOME DEPOT 6542', 'materials', 'merchant'],
    ['REFUND ELM HARDWARE', 'supplies', 'word'],
    ['IRS TREAS 310 TAX REF', 'owner-contribution', 'word'],
    ['CANADA CCB', 'owner-contribution', 'word'],
    ['LINE OF CREDIT ADVANCE', 'loan', 'word'],
    ['STRIPE CAPITAL', 'loan', 'word'],
    ['CASH ADVANCE', 'loan', 'word'],
    ['DISCOVER NETWORK SETTLEMENT PAYMENT', 'sales', 'deposit'],
    ['ELM CORP ACCOUNTS PAYABLE TRANSFER', 'sales', 'deposit'],
    ['HILTON DES:VENDOR PAY ID:0001', 'sales', 'deposit'],
    ['INTEREST PAID', 'other-income', 'word'],
    ['SQUARE INC 261103P2', 'sales', 'net-payout'],
    ['STRIPE TRANSFER ST-A1B2C3', 'transfer', 'payout'],
  ])('money in from %s suggests %s', (descriptor, categoryKey, kind) => {
    const suggestion = builtInSuggestion(line(descriptor, 1000), { bookedProcessors: ['Stripe'] });
    expect(suggestion).toMatchObject({ categoryKey, reason: { kind } });
  });

  it.each(['ELM CORP PAYROLL', 'CASH BACK REWARD', 'RETURNED ITEM'])(
    'leaves %s to the owner',
    (descriptor) => {
      expect(builtInSuggestion(line(descriptor, 1000))).toBeNull();
    },
  );

  it.each([
    ['KROGER #0412', false],
    ['ELM SUPERMARKET', false],
    ['PHARMACIE CÔTÉ', false],
    ['ELM COURT APARTMENTS RENT', false],
    ['NETFLIX.COM', false],
    ['KROGER FUEL #0412', true],
    ['MARKET STREET CAFE', true],
    ['ELM BARBER SUPPLY', true],
  ])('%s on a statement is for the business: %s', (descriptor, isBusiness) => {
    expect(builtInSuggestion(line(descriptor)).isBusiness).toBe(isBusiness);
  });

  it.each([{ descriptor: null }, { receiptId: 'receipt' }])(
    'takes a grocer that the owner typed or scanned for supplies',
    (origin) => {
      expect(builtInSuggestion({ ...line('KROGER'), ...origin })).toMatchObject({
        categoryKey: 'supplies',
        isBusiness: true,
      });
    },
  );

  it('takes money into a card for a refund, not a sale', () => {
    const refund = { ...line('ELM OFFICE SUPPLY', 3499), accountId: 'visa' };
    expect(builtInSuggestion(refund, { cardAccountIds: ['visa'] }).categoryKey).toBe('office');
  });

  it('works from the name on a receipt alone', () => {
    expect(['Tim Hortons', 'Rôtisserie Côté', 'Zorble'].map(categoryOfMerchant)).toEqual([
      'meals',
      'meals',
      null,
    ]);
  });
});

describe('a suggester', () => {
  const confirmedAs = (descriptor, categoryKey, isBusiness = true) => ({
    ...line(descriptor),
    categoryKey,
    isBusiness,
  });
  const confirmed = [
    confirmedAs('SQ *MOSS CAFE #1', 'supplies'),
    confirmedAs('MOSS CAFE #2 AUSTIN TX', 'meals'),
    confirmedAs('MOSS CAFE #2 AUSTIN TX', 'meals'),
    confirmedAs('ZORBLE', null, false),
    confirmedAs('CHECK 1041', 'rent'),
    confirmedAs('UBER *TRIP', 'travel'),
  ];
  const suggest = createSuggester({ rules: [], confirmed });

  it('learns from the latest correction', () => {
    expect(suggest(line('TST* MOSS CAFE'))).toEqual({
      categoryKey: 'supplies',
      isBusiness: true,
      reason: { kind: 'history', merchant: 'Moss Cafe', count: 1 },
    });
    expect(suggest(line('ZORBLE 0042')).isBusiness).toBe(false);
  });

  it('learns that a kind of merchant is personal, unless others of it are business', () => {
    const personal = ['WENDYS', 'STARBUCKS', 'ELM DINER', 'KROGER', 'TARGET', 'WALMART'].map(
      (name) => confirmedAs(name, null, false),
    );
    const isBusiness = (name, ...others) =>
      createSuggester({ rules: [], confirmed: [...personal, ...others] })(line(name)).isBusiness;
    expect(isBusiness('ORR TAQUERIA')).toBe(false);
    expect(isBusiness('ORR HARDWARE')).toBe(true);
    expect(
      isBusiness('ORR TAQUERIA', confirmedAs('IHOP', 'meals'), confirmedAs('KFC', 'meals')),
    ).toBe(true);
  });

  it('learns nothing about one check from another', () => {
    expect(suggest(line('CHECK 1042'))).toBeNull();
  });

  it('gives a refund its purchase’s category, but not earnings from the same name', () => {
    expect(suggest(line('MOSS CAFE', 500)).categoryKey).toBe('supplies');
    expect(suggest(line('Zelle payment from MOSS CAFE', 45000)).categoryKey).toBe('sales');
    expect(suggest(line('UBER', 50000)).categoryKey).toBe('sales');
  });

  it('puts the owner’s most specific rule first, and matches whole words', () => {
    const rules = [
      { pattern: 'moss', categoryKey: 'office', isBusiness: true },
      { pattern: 'Moss Café', categoryKey: 'rent', isBusiness: true },
    ];
    const withRules = createSuggester({ rules, confirmed });
    expect(withRules(line('SQ *MOSS CAFE')).reason).toEqual({ kind: 'rule', pattern: 'Moss Café' });
    expect(withRules(line('MOSSGATE FUEL')).categoryKey).toBe('vehicle-fuel');
  });

  it('keeps a category that the entry came with', () => {
    expect(suggest({ ...line('COSTCO'), categoryKey: 'vehicle-fuel' })).toMatchObject({
      categoryKey: 'vehicle-fuel',
      reason: { kind: 'prefilled' },
    });
  });

  it('finds the pending entries that one correction could fix', () => {
    const pending = [
      line('MOSS CAFE #1'),
      line('SQ *MOSS CAFE'),
      line('MOSS CAFE', 5),
      line('ELM'),
    ];
    expect(similarEntries(pending[0], pending)).toEqual([pending[1]]);
  });
});
