import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { playHaptic } from '@/platform/haptics';

export type Action<Input = void> = {
  run: (input: Input) => void;
  isPending: boolean;
  error: Error | null;
  clearError: () => void;
};

/** Wraps a user action. It ignores `run` while a run is pending, so a double tap acts once. */
export function useAction<Input = void>(
  operation: (input: Input) => Promise<void>,
  onError?: () => void,
): Action<Input> {
  const isRunningRef = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => operation(input),
    onError() {
      playHaptic('error');
      onError?.();
    },
    onSettled() {
      isRunningRef.current = false;
    },
  });

  return {
    isPending,
    error,
    clearError() {
      if (error) reset();
    },
    run(input) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      mutate(input);
    },
  };
}

/** Lets React draw a progress state before a long synchronous step blocks the JavaScript thread. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(() => resolve())));
}
