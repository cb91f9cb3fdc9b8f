import { useLingui } from '@lingui/react/macro';
import type { DistanceUnit } from '@mileage/core/distance';

export function useUnitNames(): Record<DistanceUnit, string> {
  const { t } = useLingui();
  return { mi: t`Miles`, km: t`Kilometers` };
}
