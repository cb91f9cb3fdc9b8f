import { useLingui } from '@lingui/react/macro';
import type { Decision } from '@mileage/core/books/review';
import { COUNTRIES } from '@mileage/core/country';
import type { Id } from '@mileage/core/id';
import type { Proposal } from '@mileage/core/records/advisor-message';
import { tripUse } from '@mileage/core/trips/standing';
import { endOf, startOf } from '@mileage/core/trips/stops';
import { useState } from 'react';
import { useBusiness, useStore } from '../../runtime';
import {
  Button,
  Column,
  ListRow,
  Notice,
  Row,
  showToast,
  SideBySide,
  space,
  Tag,
  Text,
  themedStyles,
  useFormat,
} from '../../ui';
import { stopName, USE_NAMES } from '../trips/names';
import { openLink } from './cited-text';
import { decide } from './queries';

function useProposalWords({ kind, before, after }: Proposal) {
  const { t } = useLingui();
  const format = useFormat();
  const { unit } = COUNTRIES[useBusiness().country];
  if (kind === 'trip') {
    return {
      title: `${stopName(startOf(before))} → ${stopName(endOf(before))}`,
      detail: `${format.day(before.day)} · ${format.distance(before.meters, unit)}`,
      before: { name: t(USE_NAMES[tripUse(before)]) },
      after: { name: t(USE_NAMES[after]) },
    };
  }
  const nameOf = ({ isBusiness, categoryKey }: Decision) =>
    isBusiness ? format.category(categoryKey) : t`Personal`;
  const isPending = before.status === 'pending';
  return {
    title: before.merchant ?? t`Transaction`,
    detail: `${format.day(before.date)} · ${format.money(before.amountCents)}`,
    before: { name: nameOf(before), note: isPending ? t`To review` : undefined },
    after: {
      name: nameOf(after),
      note: isPending ? t({ message: 'Confirmed', context: 'one transaction' }) : undefined,
    },
  };
}

function Side({ label, name, note }: { label: string; name: string; note?: string }) {
  return (
    <Column accessible>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="label">{name}</Text>
      {note !== undefined && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
    </Column>
  );
}

interface ProposalCardProps {
  proposal: Proposal;
  messageId: Id;
  index: number;
}

export function ProposalCard({ proposal, messageId, index }: ProposalCardProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const store = useStore();
  const { title, detail, before, after } = useProposalWords(proposal);
  const [wasRefused, setWasRefused] = useState(false);
  const { status } = proposal;

  async function settle(decision: Proposal['status'], message: string) {
    const undo = await decide(store, messageId, index, decision);
    setWasRefused(!undo);
    if (undo) showToast({ message, undo });
  }

  return (
    <Column
      role="group"
      aria-label={title}
      gap="md"
      style={[styles.card, status === 'open' && styles.open]}
    >
      <ListRow
        title={title}
        detail={detail}
        onPress={() => openLink({ to: proposal.kind, id: proposal.before.id })}
      />
      <SideBySide>
        <Side label={t`Before`} {...before} />
        <Side label={t`After`} {...after} />
      </SideBySide>
      {wasRefused && (
        <Notice
          tone="danger"
          message={t`This record has changed since, so nothing was applied. Ask again for a fresh suggestion.`}
        />
      )}
      <Row gap="sm" wrap>
        {status === 'open' && (
          <>
            <Button grow label={t`Apply`} onPress={() => settle('applied', t`Change applied`)} />
            <Button
              grow
              variant="secondary"
              label={t`Dismiss`}
              onPress={() => settle('dismissed', t`Suggestion dismissed`)}
            />
          </>
        )}
        {status === 'applied' && <Tag tone="income" label={t`Applied`} />}
        {status === 'dismissed' && <Tag label={t`Dismissed`} />}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { maxWidth: 480, paddingLeft: space.lg, borderLeftWidth: 4, borderColor: colors.hairline },
  open: { borderColor: colors.accent },
}));
