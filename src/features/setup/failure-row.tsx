import type { ReactElement } from "react";

import type { Failure } from "@/domain/failure";
import { useFailureText } from "@/features/failures/use-failure-text";
import { Notice } from "@/ui/notice";

interface FailureRowProps {
  readonly failures: readonly Failure[];
  readonly field: string;
}

/** The failure of `field` as a row of a flush card. Renders nothing if `field` has none. */
export function FailureRow({ failures, field }: FailureRowProps): ReactElement | null {
  const message = useFailureText().describeField(failures, field);
  return message === undefined ? null : <Notice isFlush tone="danger" message={message} />;
}
