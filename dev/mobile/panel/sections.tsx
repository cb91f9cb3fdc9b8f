import { AdvisorSection } from './advisor-section';
import { BankSection, PremiumSection } from './premium-sections';
import { DemoSection } from './demo-section';
import { DriveSection } from './drive-section';
import { InboxSection } from './inbox-section';
import { ScreenshotSection } from './screenshot-section';
import { LocationSection } from './location-section';
import { NotificationsSection } from './notifications-section';
import { PaymentsSection } from './payments-section';
import { ReceiptSection } from './receipt-section';
import { WorldSection } from './world-section';

export function PanelSections() {
  return (
    <>
      <DemoSection />
      <DriveSection />
      <ReceiptSection />
      <WorldSection />
      <PremiumSection />
      <BankSection />
      <InboxSection />
      <PaymentsSection />
      <ScreenshotSection />
      <NotificationsSection />
      <AdvisorSection />
      <LocationSection />
    </>
  );
}
