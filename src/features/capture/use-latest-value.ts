import { useState } from "react";

import type { QueryState } from "@/store/use-query";

/** The last value that `query` delivered, which remains while it loads again or fails. */
export function useLatestValue<Value extends object>(query: QueryState<Value>): Value | undefined {
  const [latestValue, setLatestValue] = useState<Value>();
  if (query.status !== "ready") return latestValue;
  if (query.value !== latestValue) setLatestValue(query.value);
  return query.value;
}
