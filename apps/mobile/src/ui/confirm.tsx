import { t } from '@lingui/core/macro';
import { create } from 'zustand';
import { Button } from './button';
import { SheetFrame } from './sheet-frame';
import { Text } from './text';
import { hideToast } from './toast-store';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
}

const useQuestion = create<{ question: (Question & { answer: (yes: boolean) => void }) | null }>(
  () => ({ question: null }),
);

/** Asks before something that cannot be undone. Resolves to whether the owner agreed. */
export function confirm(question: Question): Promise<boolean> {
  hideToast();
  useQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useQuestion.setState({ question: null });
      resolve(yes);
    };
    useQuestion.setState({ question: { ...question, answer } });
  });
}

export const confirmDiscard = () =>
  confirm({
    title: t`Discard your changes?`,
    message: t`What you entered here hasn’t been saved.`,
    confirmLabel: t`Discard`,
    cancelLabel: t`Keep editing`,
  });

export function ConfirmSheet() {
  const { question } = useQuestion();
  if (!question) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t`Cancel`,
    variant = 'danger',
    answer,
  } = question;
  const footer = (
    <>
      <Button variant={variant} label={confirmLabel} onPress={() => answer(true)} />
      <Button variant="secondary" label={cancelLabel} onPress={() => answer(false)} />
    </>
  );
  return (
    <SheetFrame title={title} onClose={() => answer(false)} footer={footer}>
      <Text>{message}</Text>
    </SheetFrame>
  );
}
