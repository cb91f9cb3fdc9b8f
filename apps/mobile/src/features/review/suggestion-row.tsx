import { useLingui } from '@lingui/react/macro';
import type { Cents } from '@mileage/core/money';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Amount, Beside, Column, IconButton, Row, Rule, space, Text } from '../../ui';

interface SuggestionRowProps {
  name: string;
  detail: string;
  totalCents: Cents | null;
  canConfirm: boolean;
  onConfirm: () => unknown;
  /** The suggestion, and the ways to change it. */
  children: ReactNode;
}

/** A merchant's entries, with a suggestion that one tick confirms. */
export function SuggestionRow({
  name,
  detail,
  totalCents,
  canConfirm,
  onConfirm,
  children,
}: SuggestionRowProps) {
  const { t } = useLingui();
  return (
    <Column role="group" aria-label={name} gap="sm" style={{ paddingTop: space.md }}>
      <Column>
        <Beside end={totalCents !== null && <Amount signed cents={totalCents} />}>
          <Text variant="strong">{name}</Text>
        </Beside>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Column>
      <Row gap="sm" wrap justify="flex-end">
        {children}
        <IconButton
          variant="tinted"
          icon={Check}
          label={t`Confirm ${name}`}
          disabled={!canConfirm}
          onPress={onConfirm}
        />
      </Row>
      <Rule />
    </Column>
  );
}
