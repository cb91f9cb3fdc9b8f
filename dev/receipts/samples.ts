import type { Day } from '@mileage/core/day';

/** The lines of an invented receipt. The first is the name; `|` parts a label from its amount. */
export type PrintedReceipt = string[];

const printed = (text: string): PrintedReceipt => text.trim().split(/\s*\n\s*/);

const usDate = (day: Day) => `${day.slice(5, 7)}/${day.slice(8)}/${day.slice(0, 4)}`;

/** $34.77, of which $2.27 is tax. */
export const dinerReceipt = (day: Day) =>
  printed(`
    JUNIPER DINER
    418 Alder Street
    Austin, TX 78704
    Server: Dana | Table 12
    ${usDate(day)} | 12:41 PM
    1 Club Sandwich | 13.50
    1 Tomato Soup | 7.00
    2 Iced Tea | 7.00
    Subtotal | 27.50
    Sales Tax | 2.27
    Tip | 5.00
    TOTAL | $34.77
    VISA 4111 1111 1111 1111
    Thank you!`);

/** $48.40. */
export const fuelReceipt = (day: Day) =>
  printed(`
    MESA CORNER
    9100 Ranch Road
    Dripping Springs, TX 78620
    ${usDate(day)} | 07:15 AM
    PUMP# 4 | UNLEADED
    GALLONS | 14.240
    PRICE/GAL | $3.399
    FUEL TOTAL | $48.40
    DEBIT | $48.40
    APPROVED`);

/** 25,87 $, with 1,13 $ of TPS and 2,24 $ of TVQ. */
export const bistroReceipt = (day: Day) =>
  printed(`
    BISTRO DU QUAI
    212, rue des Ormes
    Laval, QC H7N 2K4
    ${day} 18:22
    TABLE #7
    1 Soupe du jour | 6,50 $
    1 Croque-monsieur | 16,00 $
    SOUS-TOTAL | 22,50 $
    TPS | 1,13 $
    TVQ | 2,24 $
    TOTAL | 25,87 $
    Merci de votre visite`);
