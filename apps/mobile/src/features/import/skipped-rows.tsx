import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Preview } from '@mileage/core/import/preview';
import type { SkippedRow } from '@mileage/core/import/read-rows';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { Button, type ButtonProps, ListRow, Notice, Sheet } from '../../ui';
import { useSkipReasons } from './words';

const PAGE_SIZE = 50;
const SHOWN_CHARACTERS = 300;

function SkippedSheet({
  title,
  rows,
  onClose,
}: {
  title: string;
  rows: SkippedRow[];
  onClose: () => void;
}) {
  const { t } = useLingui();
  const reasons = useSkipReasons();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const titleOf = (line: number, reason: string) => t`Row ${line}: ${reason}`;
  return (
    <Sheet title={title} onClose={onClose}>
      {rows.slice(0, limit).map(({ line, why, cells }, index) => (
        <ListRow
          key={index}
          title={titleOf(line, reasons[why])}
          detail={cells.filter(Boolean).join(' · ').slice(0, SHOWN_CHARACTERS)}
        />
      ))}
      {rows.length > limit && (
        <Button variant="quiet" label={t`Show more`} onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </Sheet>
  );
}

export function UnreadableRows({ preview, remedy }: { preview: Preview; remedy: ButtonProps }) {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const count = preview.unreadable.length;
  if (count === 0) {
    const message = t`No row has a date and an amount or a distance. If the file does hold some, say which columns they are in.`;
    return (
      preview.rows.length === 0 && <Notice tone="warning" message={message} actions={[remedy]} />
    );
  }
  const title = t`${plural(count, { one: '# row can’t be read', other: '# rows can’t be read' })}`;
  return (
    <>
      <Notice
        tone="warning"
        title={title}
        message={t`Change the columns, or import the rest now and the corrected file later.`}
        actions={[{ label: t`See which`, onPress: () => setIsOpen(true) }, remedy]}
      />
      {isOpen && (
        <SkippedSheet title={title} rows={preview.unreadable} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

export function LeftOutRows({ rows }: { rows: SkippedRow[] }) {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const count = rows.length;
  if (count === 0) return null;
  const title = t`${plural(count, { one: '# row left out', other: '# rows left out' })}`;
  return (
    <>
      <ListRow
        icon={EyeOff}
        tone="muted"
        title={title}
        detail={
          rows.some(({ why }) => why === 'other-account')
            ? t`Such as those of the file’s other accounts`
            : t`Such as titles, totals and pending lines`
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SkippedSheet title={title} rows={rows} onClose={() => setIsOpen(false)} />}
    </>
  );
}
