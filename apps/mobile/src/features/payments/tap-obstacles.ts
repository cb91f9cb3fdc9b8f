import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import type { ComponentProps } from 'react';
import type { Obstacle } from '../../device/card-reader';
import { useBusiness, useDevice, useIsOnline } from '../../runtime';
import type { Notice } from '../../ui';
import { useSeller } from './use-seller';

export const OBSTACLES: Record<Obstacle, MessageDescriptor> = {
  'no-nfc': msg`This phone has no NFC reader that can take cards. Send an invoice instead.`,
  'nfc-off': msg`NFC is off. Turn it on in the phone’s settings.`,
  'old-system': msg`This phone’s system is too old for Tap to Pay. Update it, or send an invoice instead.`,
  unsupported: msg`Tap to Pay needs a recent Android phone, or an iPhone XS or later with a passcode and a current iOS. On iPhone it isn’t offered in Puerto Rico.`,
  insecure: msg`Tap to Pay needs recent security updates, with developer options and screen recording off.`,
  'no-location': msg`Card networks need to know where a payment is taken. Allow location for this app in the phone’s settings.`,
};

/** What to tell the owner if Tap to Pay can't be used now, or null if it can. */
export function useTapObstacle(): ComponentProps<typeof Notice> | null {
  const { t } = useLingui();
  const { id, address, region } = useBusiness();
  const { cardReader } = useDevice();
  const seller = useSeller();
  const isOnline = useIsOnline();
  // If this check fails, the tap itself meets the same trouble and reports it.
  const { data: obstacle } = useQuery({
    queryKey: ['card-reader', id],
    queryFn: () => cardReader.obstacle(seller),
    subscribed: useIsFocused(),
    retry: false,
  });

  const tone = 'warning';
  if (obstacle) return { tone, message: t(OBSTACLES[obstacle]) };
  if (!isOnline) return { tone, message: t`Tap to Pay needs a connection.` };
  if (address && region) return null;
  return {
    tone,
    message: t`Tap to Pay needs your business’s address and state.`,
    actions: [
      { label: t`Add the address`, onPress: () => router.push(`/settings/business/${id}`) },
    ],
  };
}
