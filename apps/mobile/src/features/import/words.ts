import { useLingui } from '@lingui/react/macro';
import { type FileProblem, MAX_FILE_MEGABYTES, MAX_FILE_ROWS } from '@mileage/core/import/limits';
import type { Role } from '@mileage/core/import/mapping';
import type { SkippedRow } from '@mileage/core/import/read-rows';
import type { Account } from '@mileage/core/records/account';
import { useFormat } from '../../ui';

export function useLimitWords(): { limits: string; problems: Record<FileProblem, string> } {
  const { t } = useLingui();
  const megabytes = MAX_FILE_MEGABYTES;
  const rows = useFormat().decimal(MAX_FILE_ROWS);
  return {
    limits: t`You see a preview first, and importing a file again adds nothing. Up to ${megabytes} MB and ${rows} rows.`,
    problems: {
      'too-large': t`It is larger than ${megabytes} MB. Download a shorter period.`,
      'too-many-rows': t`It has more than ${rows} rows. Download a shorter period.`,
      'not-text': t`It isn’t a CSV, OFX, QFX or QBO file. For a PDF or an Excel file, download or save it as CSV.`,
      'no-columns': t`Its columns neither line up nor have commas between them. Download or save it as CSV.`,
      'no-entries': t`It holds no transactions or trips. Check the period that you downloaded.`,
      damaged: t`It stops before its end. Download it again.`,
    },
  };
}

export function useSkipReasons(): Record<SkippedRow['why'], string> {
  const { t } = useLingui();
  return {
    date: t`no readable date`,
    amount: t`no readable amount`,
    sign: t`unclear whether money came in or went out`,
    distance: t`no readable distance`,
    cells: t`more cells than the other rows`,
    currency: t`in another currency`,
    'no-entry': t`not a transaction or a trip`,
    'not-posted': t`unpaid, or not posted by the bank`,
    'other-account': t`of another account`,
  };
}

export function useRoleNames(): Record<Role, string> {
  const { t } = useLingui();
  return {
    date: t`Date`,
    description: t`Description`,
    payer: t`Payer, for money in`,
    detail: t`Memo or notes`,
    amount: t`Amount`,
    moneyOut: t`Money out`,
    moneyIn: t`Money in`,
    direction: t`Debit or credit`,
    balance: t`Running balance`,
    fee: t`Processing fee`,
    status: t`Status`,
    currency: t`Currency`,
    account: t`Account`,
    distance: t`Distance`,
    personalDistance: t`Personal distance`,
    startOdometer: t`Odometer at the start`,
    endOdometer: t`Odometer at the end`,
    from: t`Starting point`,
    to: t`Destination`,
    class: t`Business or personal`,
    purpose: t`Purpose`,
    startTime: t`Start time`,
    endTime: t`End time`,
    vehicle: t`Vehicle`,
    parking: t`Parking`,
    tolls: t`Tolls`,
  };
}

export function useAccountKindNames(): Record<Account['kind'], string> {
  const { t } = useLingui();
  return { bank: t`Bank account`, card: t`Credit card` };
}
