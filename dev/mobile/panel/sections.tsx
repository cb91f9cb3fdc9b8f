import { InboxSection } from './inbox-section';
import { WorldSection } from './world-section';

export function PanelSections() {
  return (
    <>
      <WorldSection />
      <InboxSection />
    </>
  );
}
