import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { dayAt } from '@mileage/core/day';
import type { Account } from '@mileage/core/records/account';
import type { FileImport } from '@mileage/core/records/file-import';
import { useState } from 'react';
import { useBusiness, useDevice, useLive, useStore } from '../../runtime';
import { Button, confirm, ListRow, Section, useFormat } from '../../ui';
import { countConfirmed, listImports } from './queries';

const PAGE_SIZE = 10;

interface HistorySectionProps {
  accounts: Account[];
  isBusy: boolean;
  onUndo: (fileImport: FileImport) => Promise<void>;
}

export function HistorySection({ accounts, isBusy, onUndo }: HistorySectionProps) {
  const { t } = useLingui();
  const format = useFormat();
  const store = useStore();
  const { clock } = useDevice();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const imports = useLive(listImports, useBusiness().id, limit + 1).data ?? [];
  if (imports.length === 0) return null;

  const detailOf = ({ mapping, rowCount, accountId, createdAt }: FileImport) =>
    [
      mapping.kind === 'trips'
        ? t`${plural(rowCount, { one: '# trip', other: '# trips' })}`
        : t`${plural(rowCount, { one: '# transaction', other: '# transactions' })}`,
      accounts.find(({ id }) => id === accountId)?.name,
      format.day(dayAt(createdAt, clock.timeZone())),
    ]
      .filter(Boolean)
      .join(' · ');

  // Importing again brings the rows back, but not the owner's review of them.
  async function undo(fileImport: FileImport) {
    const count = await countConfirmed(store, fileImport);
    const isAgreed =
      count === 0 ||
      (await confirm({
        title: t`Undo this import?`,
        message: t`${plural(count, {
          one: '# transaction that you have confirmed will leave your books too, unless another import lists it.',
          other:
            '# transactions that you have confirmed will leave your books too, unless another import lists them.',
        })}`,
        confirmLabel: t`Undo import`,
        cancelLabel: t`Keep it`,
      }));
    if (isAgreed) await onUndo(fileImport);
  }

  const spokenLabelOf = ({ fileName }: FileImport) => t`Undo import of ${fileName}`;

  return (
    <Section title={t`Past imports`}>
      {imports.slice(0, limit).map((fileImport) => (
        <ListRow
          key={fileImport.id}
          title={fileImport.fileName}
          detail={detailOf(fileImport)}
          trailing={
            <Button
              variant="quiet"
              label={t`Undo`}
              spokenLabel={spokenLabelOf(fileImport)}
              disabled={isBusy}
              onPress={() => undo(fileImport)}
            />
          }
        />
      ))}
      {imports.length > limit && (
        <Button variant="quiet" label={t`Show more`} onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </Section>
  );
}
