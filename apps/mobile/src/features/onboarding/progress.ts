import { z } from 'zod';
import { localSetting, type Reader } from '../../db/store';
import { currentBusiness, listBusinesses } from '../businesses/current';

/** Permissions belong to a phone, so each new phone asks once. */
export const werePermissionsAsked = localSetting('were-permissions-asked', z.boolean(), false);

export async function onboardingProgress(reader: Reader) {
  const [current, all, hasAsked] = await Promise.all([
    currentBusiness(reader),
    listBusinesses(reader),
    reader.local(werePermissionsAsked),
  ]);
  return { businesses: current && { current, all }, hasAsked };
}
