import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirm } from '../confirm';
import { goBack } from '../screen';

/**
 * Asks before a screen with unsaved typing is left. Returns `leave`, which goes back (or wherever
 * it is told) without asking, for after a save.
 */
export function useLeave(hasUnsavedChanges: boolean) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const proceed = () => navigation.dispatch(data.action);
    if (isSaved.current) return proceed();
    void confirm({
      title: t`Discard your changes?`,
      message: t`What you entered here hasn’t been saved.`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
    }).then((agreed) => agreed && proceed());
  });

  return function leave(navigate: () => void = goBack) {
    isSaved.current = true;
    navigate();
  };
}
