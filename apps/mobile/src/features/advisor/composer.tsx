import { useLingui } from '@lingui/react/macro';
import { getAdvisor, MAX_TURN_LENGTH } from '@mileage/core/advisor/api';
import { Refusal } from '@mileage/core/api/refusal';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { errorMessage } from '../../api/error-message';
import { useIsOnline, useRemote } from '../../runtime';
import { BAR_GROWTH, Column, IconButton, Notice, Row, Text, TextBox } from '../../ui';
import { NeedsConnection } from '../sync/needs-connection';
import { useAsking } from './use-asking';

export function Composer() {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  const kind = useRemote(getAdvisor, {}, { enabled: isOnline }).data?.kind;
  const { draft, pending, error, type, ask } = useAsking();
  const problem = kind === null ? new Refusal('feature-off') : error;
  const send = () => void ask(draft.trim());
  return (
    <>
      <NeedsConnection
        message={t`You can still read earlier answers and apply their suggestions.`}
      />
      {isOnline && problem !== undefined && (
        <Notice tone="danger" message={errorMessage(problem)} />
      )}
      <Row gap="sm">
        <Column grow>
          <TextBox
            label={t`Your question`}
            placeholder={t`Ask about your numbers`}
            value={draft}
            onChange={type}
            onSubmitEditing={send}
            readOnly={pending !== undefined}
            maxLength={MAX_TURN_LENGTH}
            enterKeyHint="send"
          />
        </Column>
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t`Ask`}
          disabled={!isOnline || pending !== undefined || !draft.trim()}
          onPress={send}
        />
      </Row>
      {kind === 'keywords' && (
        <Text
          variant="caption"
          maxFontSizeMultiplier={BAR_GROWTH}
          tone="muted"
        >{t`No AI model is connected. Keywords pick the answer; the figures are real.`}</Text>
      )}
    </>
  );
}
