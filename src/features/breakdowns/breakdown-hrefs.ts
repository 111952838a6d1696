import type { Href } from "expo-router";

export interface BreakdownReference {
  readonly machineId: string;
  readonly id: string;
}

export function getBreakdownHref({ machineId, id }: BreakdownReference): Href {
  return {
    pathname: "/machines/[machineId]/breakdowns/[breakdownId]",
    params: { machineId, breakdownId: id },
  };
}
