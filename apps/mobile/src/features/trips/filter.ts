import { type Day, yearOf } from '@mileage/core/day';
import { router } from 'expo-router';
import { create } from 'zustand';
import { useToday } from '../../runtime';
import type { TripsFilter } from './queries';

const useChoices = create<Partial<TripsFilter>>(() => ({}));

export const setTripsFilter = (choices: Partial<TripsFilter>) => useChoices.setState(choices);

/** Turns the list to where a trip that was just entered can be seen. */
export const revealTrip = (day: Day, isClassified: boolean) =>
  setTripsFilter({ year: yearOf(day), wantsAll: isClassified });

export function useTripsFilter(): TripsFilter {
  return { year: yearOf(useToday()), wantsAll: false, ...useChoices() };
}

export function showTripsToClassify() {
  setTripsFilter({ wantsAll: false });
  if (router.canDismiss()) router.dismissTo('/trips');
  else router.navigate('/trips');
}
