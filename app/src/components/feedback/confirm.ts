import { create } from 'zustand';

import { afterLeaving, isAnyLayerOpen } from '@/components/layout/QueuedModal';

interface Question {
  title: string;
  message?: string;
  /** Names the action, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

export const useQuestion = create<OpenQuestion | null>(() => null);

/** Asks in a dialog, and resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState()?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useQuestion.setState(null, true);
      // The answer may close the sheet below, and iOS cannot take both away at once.
      if (isAnyLayerOpen()) afterLeaving(() => resolve(confirmed));
      else resolve(confirmed);
    };
    useQuestion.setState({ ...question, answer }, true);
  });
}

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
