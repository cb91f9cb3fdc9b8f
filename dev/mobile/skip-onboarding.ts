import { werePermissionsAsked } from '@mileage/mobile/src/features/onboarding/progress';
import type { Books } from '@mileage/mobile/src/runtime/books';
import { locationState } from './drive';
import { notifications } from './notify';

/** Leaves this phone as if its owner had gone through onboarding and agreed to everything. */
export async function skipOnboarding({ store, tracking, alerts }: Books) {
  locationState.setState({ permission: 'always', canAsk: false });
  await notifications.requestPermission();
  await tracking.wake();
  void alerts.refresh();
  await store.setLocal(werePermissionsAsked, true);
}
