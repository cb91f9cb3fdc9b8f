import { useLingui } from '@lingui/react/macro';
import { useStore } from 'zustand';
import { errorMessage } from '../../api/error-message';
import { useBooks } from '../../runtime';
import { Notice, ProgressBar, StepScreen } from '../../ui';
import { useAccountChange } from '../accounts/use-account-change';

/** Half-downloaded books would show wrong totals, so a new phone waits for all of them once. */
export function FirstDownloadScreen() {
  const { t } = useLingui();
  const { sync } = useBooks();
  const { signOut } = useAccountChange();
  const { progress, error } = useStore(sync.state);
  const title = t`Fetching your books`;
  const remedies = [
    { label: t`Try again`, onPress: sync.now },
    { label: t`Sign out`, onPress: signOut },
  ];
  return (
    <StepScreen title={title} message={t`After this, they work without a connection.`}>
      <ProgressBar label={title} value={progress?.fraction ?? 0} />
      {error ? <Notice tone="danger" message={errorMessage(error)} actions={remedies} /> : null}
    </StepScreen>
  );
}
