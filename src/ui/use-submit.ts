import { useRef, useState } from "react";

interface Submission<Args extends unknown[]> {
  readonly submit: (...args: Args) => void;
  readonly isSubmitting: boolean;
}

/** Ignores calls to `submit` while an earlier call of `action` is pending. */
export function useSubmit<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): Submission<Args> {
  const [isSubmitting, setIsSubmitting] = useState(false);
  // Two presses can arrive before the render that disables the button.
  const isPendingRef = useRef(false);

  function submitOnce(...args: Args): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsSubmitting(true);
    void action(...args).finally(() => {
      isPendingRef.current = false;
      setIsSubmitting(false);
    });
  }

  return { submit: submitOnce, isSubmitting };
}
