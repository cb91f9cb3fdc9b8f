import { type Day, dayAt } from '@mileage/core/day';
import { currentBusiness } from '@mileage/mobile/src/features/businesses/current';
import { scansHref } from '@mileage/mobile/src/features/receipts/links';
import { useRuntime } from '@mileage/mobile/src/runtime';
import { Button, Row, Section, showToast, Text } from '@mileage/mobile/src/ui';
import { router } from 'expo-router';
import {
  bistroReceipt,
  dinerReceipt,
  fuelReceipt,
  type PrintedReceipt,
} from '../../receipts/samples';
import { receiptPhoto } from '../receipt-photo';

export function ReceiptSection() {
  const runtime = useRuntime();

  async function scan(sample: (day: Day) => PrintedReceipt) {
    const books = await runtime.books();
    const business = books && (await currentBusiness(books.store));
    if (!books || !business) return showToast({ message: 'Sign in and add a business first.' });
    const { clock } = runtime.device;
    const scannedOn = dayAt(clock.now(), clock.timeZone());
    const photo = await receiptPhoto(sample(scannedOn));
    router.push(
      scansHref([await books.uploader.add(photo, { businessId: business.id, scannedOn })]),
    );
  }

  return (
    <Section title="Scan a sample receipt" gap="sm">
      <Text variant="small" tone="muted">
        The picture is drawn here. The server’s real reader reads it.
      </Text>
      <Row gap="xl" wrap>
        <Button variant="quiet" label="Diner" onPress={() => scan(dinerReceipt)} />
        <Button variant="quiet" label="Fuel" onPress={() => scan(fuelReceipt)} />
        <Button variant="quiet" label="Québec bistro" onPress={() => scan(bistroReceipt)} />
      </Row>
    </Section>
  );
}
