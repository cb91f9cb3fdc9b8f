import { useLingui } from '@lingui/react/macro';
import type { Country } from '@mileage/core/country';

export function useCountryNames(): Record<Country, string> {
  const { t } = useLingui();
  return { US: t`United States`, CA: t`Canada` };
}
