import type { ReactElement } from "react";

import { parseKey } from "@/domain/storage-keys";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useAppState } from "@/store/store-hooks";
import { Notice } from "@/ui/notice";

/** Names the machines whose actions are missing from the list. Renders nothing without any. */
export function UnreadableActionsNotice(): ReactElement | null {
  const { describeFailure } = useFailureText();
  const unreadableKeys = useAppState((state) => state.unreadableKeys);
  const messages = unreadableKeys
    .filter((key) => parseKey(key).kind === "actions")
    .map((key) => describeFailure({ code: "valueUnreadable", key }));
  if (messages.length === 0) return null;
  return <Notice tone="warning" message={messages.join("\n")} />;
}
