import { Refusal } from '@mileage/core/api/refusal';

/** How long an adapter waits for a vendor's answer. */
export const VENDOR_TIMEOUT_MS = 30_000;

/** A server without a vendor's keys has no adapter for it, and says that the feature is off. */
export function required<Vendor>(vendor: Vendor | undefined): Vendor {
  if (!vendor) throw new Refusal('feature-off');
  return vendor;
}
