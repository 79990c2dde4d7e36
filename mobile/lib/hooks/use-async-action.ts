import { useRef, useState } from "react";
import { getErrorMessage } from "@/lib/i18n/error-message";

type AsyncAction<Arguments extends unknown[]> = {
  /** Ignored while an earlier call is pending, so a double tap acts once. */
  run: (...args: Arguments) => void;
  isPending: boolean;
  /** The Italian message of the last call's failure. */
  errorMessage: string | null;
};

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown> | void,
): AsyncAction<Arguments> {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(args: Arguments): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await action(...args);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    isRunning.current = false;
    setIsPending(false);
  }

  return { run: (...args) => void runAction(args), isPending, errorMessage };
}
