import { useEffect, useRef, useState } from 'react';

/** Runs one task at a time with a signal that `cancelTask`, and leaving the screen, abort. */
export function useCancellableTask() {
  const controllerRef = useRef<AbortController>(undefined);
  const [isRunning, setIsRunning] = useState(false);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelTask() {
    controllerRef.current?.abort();
    setIsRunning(false);
  }

  /** Resolves with undefined after a cancellation, whatever the task then does. */
  async function runTask<Result>(
    task: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result | undefined> {
    controllerRef.current?.abort();
    const controller = new AbortController();
    const { signal } = controller;
    controllerRef.current = controller;
    setIsRunning(true);
    try {
      const result = await task(signal);
      return signal.aborted ? undefined : result;
    } catch (error) {
      if (signal.aborted) return undefined;
      throw error;
    } finally {
      if (!signal.aborted) setIsRunning(false);
    }
  }

  return { runTask, cancelTask, isRunning };
}
