import { COUNTRIES } from '@mileage/core/country';
import { Stack } from 'expo-router';
import { useBusiness } from '../../runtime';
import { NotFoundScreen } from '../shell/dead-ends';

/** These routes don't exist in a country without payments. Nothing typed follows a switch of business. */
export function PaymentsLayout() {
  const { id, country } = useBusiness();
  if (!COUNTRIES[country].hasPayments) return <NotFoundScreen />;
  return <Stack key={id} screenOptions={{ headerShown: false }} />;
}
