import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { dayAt } from '@mileage/core/day';
import { router } from 'expo-router';
import { useDevice, useLive, useStore } from '../../runtime';
import { Notice, useFormat } from '../../ui';
import type { TrackingProblem } from './health';
import { getSilentDays } from './queries';
import { useTracking } from './use-tracking';
import { silentDays } from './watchdog';

type Words = Record<'title' | 'message' | 'remedy', MessageDescriptor>;

const PROBLEMS: Record<TrackingProblem, Words> = {
  paused: {
    title: msg`Automatic trips are paused`,
    message: msg`No drive is logged until you resume.`,
    remedy: msg`Resume`,
  },
  'location-off': {
    title: msg`This phone’s location is off`,
    message: msg`No drive is logged. Turn location services on in the phone’s settings.`,
    remedy: msg`Open settings`,
  },
  'not-allowed': {
    title: msg`Automatic trips are off`,
    message: msg`Set location to “Always” and your drives will log themselves.`,
    remedy: msg`Turn on`,
  },
  'only-while-using': {
    title: msg`Drives are being missed`,
    message: msg`Location is allowed only while the app is open. Set it to “Always”.`,
    remedy: msg`Allow always`,
  },
  imprecise: {
    title: msg`Precise location is off`,
    message: msg`An approximate position can’t measure a drive. Turn precise location on for this app.`,
    remedy: msg`Open settings`,
  },
  'not-running': {
    title: msg`Tracking isn’t running`,
    message: msg`The phone won’t start it. Allow background activity, and lift any battery limit on this app.`,
    remedy: msg`Open settings`,
  },
};

const addTrip = () => router.navigate('/trip/new');

function ProblemNotice() {
  const { t } = useLingui();
  const { tracking, problem } = useTracking();
  if (!problem) return null;
  const { title, message, remedy } = PROBLEMS[problem];
  return (
    <Notice
      tone="warning"
      title={t(title)}
      message={t(message)}
      actions={[
        { label: t(remedy), onPress: () => tracking.remedy(problem) },
        { label: t`Add a trip by hand`, onPress: addTrip },
      ]}
    />
  );
}

function UnsavedNotice() {
  const { t } = useLingui();
  const { tracking, isSaving } = useTracking();
  if (isSaving) return null;
  return (
    <Notice
      tone="warning"
      title={t`Drives aren’t being saved`}
      message={t`This phone may be full. Free some space without closing the app, and what it has recorded will be saved.`}
      actions={[{ label: t`Try again`, onPress: tracking.wake }]}
    />
  );
}

function SilenceNotice() {
  const { t } = useLingui();
  const format = useFormat();
  const store = useStore();
  const { clock } = useDevice();
  const silence = useLive(getSilentDays).data;
  if (!silence) return null;
  const from = format.day(dayAt(silence.from, clock.timeZone()), 'short');
  const to = format.day(dayAt(silence.to, clock.timeZone()), 'short');
  return (
    <Notice
      tone="warning"
      title={t`Your log may have a gap`}
      message={t`This phone sent no location from ${from} to ${to}, so any drives in that time are missing.`}
      actions={[
        { label: t`Add a missed trip`, onPress: addTrip },
        { label: t`Nothing is missing`, onPress: () => store.clearLocal(silentDays) },
      ]}
    />
  );
}

/** Says when drives are being missed, or may have been. It shows nothing when all is well. */
export function TrackingHealth() {
  return (
    <>
      <ProblemNotice />
      <UnsavedNotice />
      <SilenceNotice />
    </>
  );
}
