import { useLingui } from '@lingui/react/macro';
import { minuteAt } from '@mileage/core/day';
import { MIN_DRIVE_METERS } from '@mileage/core/drives/limits';
import Timer from 'lucide-react-native/icons/timer';
import { useBusiness, useDevice, useLive } from '../../runtime';
import { ListRow, Notice, showToast, useFormat } from '../../ui';
import { getShift } from './queries';
import { useTracking } from './use-tracking';

/** Shown only while a shift could start: tracking works, and none is running. */
export function StartShift() {
  const { t } = useLingui();
  const { tracking, problem } = useTracking();
  const shift = useLive(getShift, useBusiness()).data;
  if (shift !== null || problem) return null;

  async function start() {
    await tracking.startShift();
    showToast({ message: t`Shift started` });
  }

  return (
    <ListRow
      icon={Timer}
      title={t`Start a shift`}
      detail={t`For deliveries and rides: one trip, however long you wait.`}
      onPress={start}
    />
  );
}

export function RunningShift() {
  const { t } = useLingui();
  const format = useFormat();
  const { clock } = useDevice();
  const { tracking } = useTracking();
  const shift = useLive(getShift, useBusiness()).data;
  if (!shift) return null;

  const time = format.minute(minuteAt(shift.since, clock.timeZone()));
  const distance = format.distance(shift.meters, shift.unit);
  const outcome =
    shift.meters < MIN_DRIVE_METERS
      ? t`Shift ended, with too little driving to log`
      : t`Shift saved as one trip`;

  async function end() {
    await tracking.endShift();
    showToast({ message: outcome });
  }

  return (
    <Notice
      icon={Timer}
      title={t`On a shift since ${time}`}
      message={t`${distance} so far. Waits don’t split this trip.`}
      actions={[{ label: t`End the shift`, onPress: end }]}
    />
  );
}
