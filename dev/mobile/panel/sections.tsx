import { DemoSection } from './demo-section';
import { DriveSection } from './drive-section';
import { InboxSection } from './inbox-section';
import { ScreenshotSection } from './screenshot-section';
import { WorldSection } from './world-section';

export function PanelSections() {
  return (
    <>
      <DemoSection />
      <DriveSection />
      <WorldSection />
      <InboxSection />
      <ScreenshotSection />
    </>
  );
}
