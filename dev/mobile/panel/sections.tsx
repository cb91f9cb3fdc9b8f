import { DemoSection } from './demo-section';
import { InboxSection } from './inbox-section';
import { WorldSection } from './world-section';

export function PanelSections() {
  return (
    <>
      <DemoSection />
      <WorldSection />
      <InboxSection />
    </>
  );
}
