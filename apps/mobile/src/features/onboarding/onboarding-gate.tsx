import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useBooks, useLive } from '../../runtime';
import { Loaded } from '../../ui';
import { BusinessContext } from '../businesses/business-context';
import { FirstBusinessScreen } from './first-business-screen';
import { FirstDownloadScreen } from './first-download-screen';
import { onboardingProgress } from './progress';

/** Shows whichever step of setting up is still open, and after that `children`. */
export function OnboardingGate({ children }: { children: ReactNode }) {
  const { sync } = useBooks();
  const isDownloading = useStore(
    sync.state,
    ({ phase, hasDownloaded }) => phase !== 'starting' && !hasDownloaded,
  );
  const progress = useLive(onboardingProgress);
  if (isDownloading) return <FirstDownloadScreen />;
  return (
    <Loaded query={progress}>
      {({ businesses }) => {
        if (!businesses) return <FirstBusinessScreen />;
        return <BusinessContext value={businesses}>{children}</BusinessContext>;
      }}
    </Loaded>
  );
}
