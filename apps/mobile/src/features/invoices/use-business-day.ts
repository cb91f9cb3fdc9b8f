import { useBusiness, useToday } from '../../runtime';

/** An invoice falls due by the business's calendar, wherever the phone is. */
export const useBusinessDay = () => useToday(useBusiness().timeZone);
