import { useLingui } from '@lingui/react/macro';
import type { AdvisorMessage } from '@mileage/core/records/advisor-message';
import { useState } from 'react';
import { Button, Column, Notice, Row } from '../../ui';
import { CitedText } from './cited-text';
import { ProposalCard } from './proposal-card';

export function AnswerView({ message }: { message: AdvisorMessage }) {
  const { t } = useLingui();
  const [showsSources, setShowsSources] = useState(false);
  const { id, parts, sources, proposals, isFiguresOnly } = message;
  return (
    <Column gap="lg">
      {isFiguresOnly && (
        <Notice
          tone="warning"
          message={t`The advisor’s reply couldn’t be checked against your books, so here are the figures alone.`}
        />
      )}
      <CitedText parts={parts} />
      {sources.length > 0 && (
        <Row>
          <Button
            variant="quiet"
            label={showsSources ? t`Hide sources` : t`Show sources`}
            onPress={() => setShowsSources(!showsSources)}
          />
        </Row>
      )}
      {showsSources &&
        sources.map((source, index) => <CitedText key={index} small parts={source} />)}
      {proposals.map((proposal, index) => (
        <ProposalCard key={proposal.before.id} proposal={proposal} messageId={id} index={index} />
      ))}
    </Column>
  );
}
