import { Year } from '@mileage/core/records/fields';
import { useLocalSearchParams } from 'expo-router';
import { useBusiness, useBusinesses, useLive, useToday } from '../../runtime';
import { getTaxYear } from './tax-year';

/** The business and year that the screen's link names, or else the current business's tax year. */
export function useBooksYear() {
  const params = useLocalSearchParams<{ businessId?: string; year?: string }>();
  const current = useBusiness();
  const business = useBusinesses().find(({ id }) => id === params.businessId) ?? current;
  const taxYear = useLive(getTaxYear, business.id, useToday());
  return {
    business,
    year: { ...taxYear, data: Year.safeParse(Number(params.year)).data ?? taxYear.data },
  };
}
