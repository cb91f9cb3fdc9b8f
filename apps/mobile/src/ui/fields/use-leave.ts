import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from '../confirm';
import { goBack } from '../screen';

/**
 * Asks before a screen with unsaved typing is left. Returns `leave`, which goes back (or wherever
 * it is told) without asking, for after a save.
 */
export function useLeave(hasUnsavedChanges: boolean, ask = confirmDiscard) {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const proceed = () => navigation.dispatch(data.action);
    if (isSaved.current) return proceed();
    void ask().then((agreed) => agreed && proceed());
  });

  return function leave(navigate: () => void = goBack) {
    isSaved.current = true;
    navigate();
  };
}
