import { useLingui } from '@lingui/react/macro';
import { without } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { Page } from './layout';
import { Notice } from './notice';
import { space } from './theme';

/** A screen makes many reads of the phone's store, so its frame speaks for all that fail. */
export const useFailedReads = create<{ retries: (() => void)[] }>(() => ({ retries: [] }));

/** Shows the notice until the returned function is called. */
export function reportFailedRead(retry: () => void) {
  useFailedReads.setState(({ retries }) => ({ retries: [...retries, retry] }));
  return () => useFailedReads.setState(({ retries }) => ({ retries: without(retries, retry) }));
}

export function FailedReadsNotice() {
  const { t } = useLingui();
  const { retries } = useFailedReads();
  if (retries.length === 0) return null;
  return (
    <Page style={styles.notice}>
      <Notice
        tone="danger"
        message={t`Some of your books couldn’t be read.`}
        actions={[{ label: t`Try again`, onPress: () => retries.forEach((retry) => retry()) }]}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: space.sm } });
