import type { Business } from '@mileage/core/records/business';
import { requiredContext } from '../../runtime/required-context';

const [Context, useValue] = requiredContext<{ current: Business; all: Business[] }>('A business');

export const BusinessContext = Context;

/** The business whose books are on screen. */
export const useBusiness = () => useValue().current;

export const useBusinesses = () => useValue().all;
