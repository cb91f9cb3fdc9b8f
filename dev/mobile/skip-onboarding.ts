import { werePermissionsAsked } from '@mileage/mobile/src/features/onboarding/progress';
import type { Books } from '@mileage/mobile/src/runtime/books';

/** Leaves this phone as if its owner had gone through onboarding and agreed to everything. */
export async function skipOnboarding({ store }: Books) {
  await store.setLocal(werePermissionsAsked, true);
}
