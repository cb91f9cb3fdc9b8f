import { useLingui } from '@lingui/react/macro';
import type { Country } from '@mileage/core/country';
import { MAIN_TIME_ZONES, type MainTimeZone } from '@mileage/core/time-zone';
import { compact, uniq } from 'es-toolkit';
import type { Option } from '../../ui';

/** The country's main zones, and any `others` that are in use. */
export function useTimeZones(country: Country, ...others: (string | null)[]): Option<string>[] {
  const { t } = useLingui();
  const [eastern, central, mountain, pacific] = [
    t`Eastern Time`,
    t`Central Time`,
    t`Mountain Time`,
    t`Pacific Time`,
  ];
  const names: Record<string, string> = {
    'America/Puerto_Rico': t`Atlantic Time`,
    'America/New_York': eastern,
    'America/Chicago': central,
    'America/Denver': mountain,
    'America/Phoenix': t`Arizona Time`,
    'America/Los_Angeles': pacific,
    'America/Anchorage': t`Alaska Time`,
    'Pacific/Honolulu': t`Hawaii Time`,
    'America/St_Johns': t`Newfoundland Time`,
    'America/Halifax': t`Atlantic Time`,
    'America/Toronto': eastern,
    'America/Winnipeg': central,
    'America/Regina': t`Saskatchewan Time`,
    'America/Edmonton': mountain,
    'America/Whitehorse': t`Yukon Time`,
    'America/Vancouver': pacific,
  } satisfies Record<MainTimeZone, string>;
  return uniq([...MAIN_TIME_ZONES[country], ...compact(others)]).map((zone) => ({
    value: zone,
    label: names[zone] ?? zone.replaceAll('_', ' '),
  }));
}
