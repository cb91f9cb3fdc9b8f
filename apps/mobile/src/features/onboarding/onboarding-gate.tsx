import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useBooks, useLive } from '../../runtime';
import { LoadingScreen } from '../../ui';
import { BusinessContext } from '../businesses/business-context';
import { TrackingPermissionStep } from '../tracking/permission-step';
import { FirstBusinessScreen } from './first-business-screen';
import { FirstDownloadScreen } from './first-download-screen';
import { onboardingProgress, werePermissionsAsked } from './progress';

/** Shows whichever step of setting up is still open, and after that `children`. */
export function OnboardingGate({ children }: { children: ReactNode }) {
  const { store, sync } = useBooks();
  const isDownloading = useStore(
    sync.state,
    ({ phase, hasDownloaded }) => phase !== 'starting' && !hasDownloaded,
  );
  const progress = useLive(onboardingProgress).data;
  if (isDownloading) return <FirstDownloadScreen />;
  if (!progress) return <LoadingScreen />;
  if (!progress.businesses) return <FirstBusinessScreen />;
  if (!progress.hasAsked) {
    return <TrackingPermissionStep onDone={() => store.setLocal(werePermissionsAsked, true)} />;
  }
  return <BusinessContext value={progress.businesses}>{children}</BusinessContext>;
}
