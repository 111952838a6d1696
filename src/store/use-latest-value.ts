import { useState } from "react";

import type { QueryState } from "@/store/use-query";

/** The query's value, or its previous one while it loads a new input or after a failed refresh. */
export function useLatestValue<Value>(query: QueryState<Value>): Value | undefined {
  const [latestValue, setLatestValue] = useState<Value>();
  if (query.status !== "ready") return latestValue;
  if (query.value !== latestValue) setLatestValue(query.value);
  return query.value;
}
