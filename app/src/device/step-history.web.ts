import { useEffect } from 'react';

const shownStep = () => (window.history.state as { step?: number } | null)?.step ?? 0;

/** Gives each step after the first an entry in the browser's history, at the same address. */
export function useStepHistory(step: number, onStep: (step: number) => void) {
  useEffect(() => {
    const align = () => {
      if (shownStep() > step) window.history.go(step - shownStep());
      for (let next = shownStep() + 1; next <= step; next++) {
        window.history.pushState({ step: next }, '');
      }
    };
    // Forward is undone, since it would skip a step's checks.
    const follow = () => (shownStep() < step ? onStep(shownStep()) : align());
    align();
    window.addEventListener('popstate', follow);
    return () => window.removeEventListener('popstate', follow);
  }, [step, onStep]);
}
