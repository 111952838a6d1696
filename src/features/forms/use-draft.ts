import { useState } from "react";

interface Draft<Value> {
  readonly draft: Value;
  readonly updateDraft: (changes: Partial<Value>) => void;
  readonly isDirty: boolean;
}

/** Form state that starts as `initialValue`, which must be JSON data. Later values are ignored. */
export function useDraft<Value extends object>(initialValue: Value): Draft<Value> {
  const [initialJson] = useState(() => JSON.stringify(initialValue));
  const [draft, setDraft] = useState(initialValue);
  return {
    draft,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    isDirty: JSON.stringify(draft) !== initialJson,
  };
}
