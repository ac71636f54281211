import { useHardwareBack } from './hardware-back';

/** Lets the system's Back walk back through steps that are not screens of the navigator. */
export function useStepHistory(step: number, onStep: (step: number) => void) {
  useHardwareBack(step > 0 ? () => onStep(step - 1) : undefined);
}
