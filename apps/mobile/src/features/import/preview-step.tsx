import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Mapping } from '@mileage/core/import/mapping';
import type { LogRow } from '@mileage/core/import/read-log';
import type { StatementRow } from '@mileage/core/import/read-statement';
import type { Account } from '@mileage/core/records/account';
import type { Vehicle } from '@mileage/core/records/vehicle';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { useBusiness, useStore } from '../../runtime';
import { Button, Column, IconButton, Screen, Section, Text, VirtualList } from '../../ui';
import type { Delivery } from './find-new';
import { importFile, type ImportResult } from './import-file';
import { MappingSheet } from './mapping-sheet';
import type { OpenedFile } from './open-file';
import { PreviewRow } from './preview-row';
import { PreviewSummary } from './preview-summary';
import { QuestionsSection } from './questions-section';
import { LeftOutRows, UnreadableRows } from './skipped-rows';
import { useAccountChoice } from './use-account-choice';
import { useNewCount, usePreview } from './use-preview';
import { useProgress } from './use-progress';
import { useVehicleChoice } from './use-vehicle-choice';

const PAGE_SIZE = 100;

function useImportLabel(kind: Mapping['kind'], count: number | undefined) {
  const { t } = useLingui();
  if (count === undefined) return t`Import`;
  if (count === 0) return t`Nothing new to import`;
  return kind === 'trips'
    ? t`${plural(count, { one: 'Import # trip', other: 'Import # trips' })}`
    : t`${plural(count, { one: 'Import # transaction', other: 'Import # transactions' })}`;
}

interface PreviewStepProps {
  file: OpenedFile;
  accounts: Account[];
  vehicles: Vehicle[];
  onClose: (result?: ImportResult) => void;
}

export function PreviewStep({ file, accounts, vehicles, onClose }: PreviewStepProps) {
  const { t } = useLingui();
  const store = useStore();
  const business = useBusiness();
  const { bar, track } = useProgress();
  const [mapping, setMapping] = useState(file.mapping);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const { preview, isCurrent } = usePreview(file, mapping);
  const shownRows = useMemo(() => preview.rows.slice(0, shownCount), [preview, shownCount]);

  const toAccount = useAccountChoice(file, accounts);
  const toVehicles = useVehicleChoice(file, preview, vehicles);
  const delivery: Delivery | undefined =
    preview.kind === 'trips'
      ? { ...preview, vehicles: toVehicles.vehicles }
      : toAccount.account && { ...preview, account: toAccount.account };
  const counts = useNewCount(mapping, isCurrent ? delivery : undefined);
  const newCount = preview.rows.length === 0 ? 0 : counts?.newCount;
  const label = useImportLabel(preview.kind, newCount);

  async function run() {
    if (!delivery) return;
    onClose(
      await track(t`Importing`, (progress) =>
        importFile(store, business, { ...file, mapping }, delivery, progress),
      ),
    );
  }

  if (bar) {
    return (
      <Screen title={t`Import a file`}>
        {bar}
        <Text tone="muted">
          {t`You can use the rest of the app meanwhile. If it is closed, import the file again to finish.`}
        </Text>
      </Screen>
    );
  }

  const editing = {
    mapping,
    onChange: (change: Partial<Mapping>) => setMapping({ ...mapping, ...change }),
  };
  const correct = { label: t`Change columns`, onPress: () => setIsCorrecting(true) };
  const header = (
    <Column gap="xl">
      <PreviewSummary
        fileName={file.name}
        preview={preview}
        unit={mapping.unit}
        knownCount={counts?.knownCount}
        differingCount={counts?.differingCount}
      />
      <UnreadableRows preview={preview} remedy={correct} />
      <QuestionsSection questions={file.questions} preview={preview} {...editing} />
      {preview.rows.length > 0 && (preview.kind === 'trips' ? toVehicles : toAccount).section}
      <Section title={t`Rows`} action={correct}>
        <LeftOutRows rows={preview.leftOut} />
      </Section>
    </Column>
  );

  return (
    <Screen
      title={t`Preview`}
      scroll={false}
      actions={<IconButton icon={X} label={t`Choose another file`} onPress={() => onClose()} />}
      footer={
        <Button
          label={label}
          disabled={!isCurrent || newCount === 0}
          onPress={preview.kind === 'trips' ? run : () => toAccount.submit(run)}
        />
      }
    >
      <VirtualList<StatementRow | LogRow>
        data={shownRows}
        extraData={preview}
        keyExtractor={(_, index) => String(index)}
        estimatedItemSize={68}
        onEndReached={() => setShownCount(shownRows.length + PAGE_SIZE)}
        renderItem={(row) => <PreviewRow row={row} unit={mapping.unit} />}
        header={header}
      />
      {isCorrecting && (
        <MappingSheet sheet={file.sheet} {...editing} onClose={() => setIsCorrecting(false)} />
      )}
    </Screen>
  );
}
