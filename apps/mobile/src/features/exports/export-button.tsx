import { useLingui } from '@lingui/react/macro';
import Share from 'lucide-react-native/icons/share';
import { Button, Column, ProgressBar, Row, Text, useFormat } from '../../ui';
import { type ExportChoice, useExport } from './use-export';
import { type MakeFile, useFileSharing } from './use-file-sharing';

export function ExportButton({ choice }: { choice: ExportChoice }) {
  const { t } = useLingui();
  const fileType = choice.kind === 'archive' ? 'ZIP' : choice.format.toUpperCase();
  return <ShareFileButton label={t`Export ${fileType}`} makeFile={useExport(choice)} />;
}

/** A screen's main action. While the file is being made, it shows how far that is. */
export function ShareFileButton({ label, makeFile }: { label: string; makeFile: MakeFile }) {
  const { t } = useLingui();
  const format = useFormat();
  const { start, progress, cancel } = useFileSharing(makeFile);
  if (progress === null) return <Button icon={Share} label={label} onPress={start} />;
  return (
    <Row gap="lg">
      <Column grow gap="sm">
        <Row justify="space-between" gap="sm">
          <Text variant="label">{t`Making the file`}</Text>
          <Text variant="label" tone="muted" tabular>
            {format.percent(Math.floor(progress * 100) / 100)}
          </Text>
        </Row>
        <ProgressBar label={t`Making the file`} value={progress} />
      </Column>
      <Button variant="secondary" label={t`Cancel`} onPress={cancel} />
    </Row>
  );
}
