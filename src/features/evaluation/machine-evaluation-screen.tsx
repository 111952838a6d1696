import type { ReactElement } from "react";

import { NotFoundScreen } from "@/features/failures/not-found-screen";
import type { RawParams } from "@/features/shell/route-params";
import { useMachine } from "@/store/store-hooks";

import { MachineEvaluation } from "./machine-evaluation";

export function MachineEvaluationScreen({ params }: { readonly params: RawParams }): ReactElement {
  const machine = useMachine(String(params.machineId));
  if (machine === undefined) return <NotFoundScreen />;
  return <MachineEvaluation machine={machine} params={params} />;
}
