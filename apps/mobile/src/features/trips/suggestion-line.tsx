import { useLingui } from '@lingui/react/macro';
import { type MileageSummary, vehicleIn } from '@mileage/core/trips/mileage-year';
import type { Suggestion } from '@mileage/core/trips/suggest';
import { compact } from 'es-toolkit';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Beside, Button, Icon, Row, Text } from '../../ui';
import { reasonWords } from '../places/words';
import { USE_NAMES } from './names';

interface SuggestionLineProps {
  suggestion: Suggestion;
  year: MileageSummary;
  onAccept?: () => unknown;
}

/** All that accepting would set, and why it is suggested. */
export function SuggestionLine({
  suggestion: { use, purpose, vehicleId, reason },
  year,
  onAccept,
}: SuggestionLineProps) {
  const { t } = useLingui();
  const guess = compact([
    t(USE_NAMES[use]),
    purpose,
    vehicleIn(year, vehicleId)?.vehicle?.name,
  ]).join(' · ');
  const accept = onAccept && (
    <Button
      variant="quiet"
      label={t`Accept`}
      spokenLabel={t`Accept: ${guess}`}
      onPress={onAccept}
    />
  );
  return (
    <Row gap="sm">
      <Icon icon={Lightbulb} tone="accent" size={17} />
      <Beside grow end={accept}>
        <Text variant="label">{guess}</Text>
        <Text variant="small" tone="muted">
          {reasonWords(reason)}
        </Text>
      </Beside>
    </Row>
  );
}
