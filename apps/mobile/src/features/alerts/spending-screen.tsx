import { spendingBehind } from '@mileage/core/alerts/limits';
import { AlertLink } from '@mileage/core/alerts/notification';
import { monthPeriod } from '@mileage/core/day';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useBusiness, useBusinesses, useStore } from '../../runtime';
import { LoadingScreen, showError } from '../../ui';
import { chosenBusiness } from '../businesses/current';
import { entriesHref } from '../transactions/links';

/** A tapped alert may be about another business, so this turns to it before showing the entries. */
export function SpendingScreen() {
  const store = useStore();
  const link = AlertLink.safeParse(useLocalSearchParams()).data;
  const currentId = useBusiness().id;
  const wantedId = useBusinesses().find(({ id }) => id === link?.businessId)?.id;

  useEffect(() => {
    if (wantedId) store.setLocal(chosenBusiness, wantedId).catch(showError);
  }, [store, wantedId]);

  if (!link || !wantedId) return <Redirect href="/alerts" />;
  if (wantedId !== currentId) return <LoadingScreen />;
  return <Redirect href={entriesHref(spendingBehind(link, monthPeriod(link.month)))} />;
}
