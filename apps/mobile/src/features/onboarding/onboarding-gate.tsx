import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useBooks, useLive } from '../../runtime';
import { Loaded } from '../../ui';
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
  const progress = useLive(onboardingProgress);
  if (isDownloading) return <FirstDownloadScreen />;
  return (
    <Loaded query={progress}>
      {({ businesses, hasAsked }) => {
        if (!businesses) return <FirstBusinessScreen />;
        if (!hasAsked) {
          return (
            <TrackingPermissionStep onDone={() => store.setLocal(werePermissionsAsked, true)} />
          );
        }
        return <BusinessContext value={businesses}>{children}</BusinessContext>;
      }}
    </Loaded>
  );
}
