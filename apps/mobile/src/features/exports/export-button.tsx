import { useLingui } from '@lingui/react/macro';
import Share from 'lucide-react-native/icons/share';
import { Button, Column, ProgressBar, Row, Text, useFormat } from '../../ui';
import { type ExportChoice, useExport } from './use-export';

/** The screen's main action. While the file is being made, it shows how far that is. */
export function ExportButton({ choice }: { choice: ExportChoice }) {
  const { t } = useLingui();
  const format = useFormat();
  const { start, progress, cancel } = useExport();
  const fileType = choice.kind === 'archive' ? 'ZIP' : choice.format.toUpperCase();
  if (progress === null) {
    return <Button icon={Share} label={t`Export ${fileType}`} onPress={() => start(choice)} />;
  }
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
