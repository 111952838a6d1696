import type { Action } from "@/domain/action";
import { omitArchivedActions } from "@/features/actions/action-filter";
import { readActions } from "@/store/action-reads";
import { useAppState } from "@/store/store-hooks";
import { type QueryState, useQuery } from "@/store/use-query";

/** The actions of all machines that are not archived. */
export function useActiveActions(): QueryState<Action[]> {
  const machines = useAppState((state) => state.machines);
  const query = useQuery(readActions, null);
  if (query.status !== "ready") return query;
  return { status: "ready", value: omitArchivedActions(query.value, machines) };
}
