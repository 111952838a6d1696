import { createContext, type ReactElement, type ReactNode, use, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonVariant } from "./button";
import { Dialog } from "./dialog";

interface Choice<Value extends string> {
  readonly value: Value;
  readonly label: string;
  readonly variant?: ButtonVariant;
}

interface ChoiceRequest<Value extends string> {
  readonly title: string;
  readonly message?: string;
  readonly choices: readonly Choice<Value>[];
  readonly cancelLabel?: string;
  /** Aborting it closes the dialog, as if the user had cancelled. */
  readonly signal?: AbortSignal;
}

/** Resolves with the chosen value, or with `null` if the user cancels. */
type RequestChoice = <Value extends string>(request: ChoiceRequest<Value>) => Promise<Value | null>;

interface PendingRequest extends ChoiceRequest<string> {
  readonly resolve: (value: string | null) => void;
}

const ChoiceContext = createContext<RequestChoice | null>(null);

export function ChoiceProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<readonly PendingRequest[]>([]);
  const [currentRequest] = queue;

  const requestChoice: RequestChoice = (request) =>
    new Promise((resolvePromise) => {
      const resolveRequest = (value: string | null): void => {
        setQueue((requests) => requests.filter((pending) => pending.resolve !== resolveRequest));
        const choice = request.choices.find((candidate) => candidate.value === value);
        resolvePromise(choice?.value ?? null);
      };
      request.signal?.addEventListener("abort", () => resolveRequest(null));
      setQueue((requests) => [...requests, { ...request, resolve: resolveRequest }]);
    });

  return (
    <ChoiceContext value={requestChoice}>
      {children}
      {currentRequest && (
        <ChoiceDialog request={currentRequest} onAnswer={currentRequest.resolve} />
      )}
    </ChoiceContext>
  );
}

interface ChoiceDialogProps {
  readonly request: ChoiceRequest<string>;
  readonly onAnswer: (value: string | null) => void;
}

function ChoiceDialog({ request, onAnswer }: ChoiceDialogProps): ReactElement {
  const { t } = useTranslation();
  const { title, message, choices, cancelLabel } = request;
  const cancel = { value: null, label: cancelLabel ?? t("common.cancel"), variant: undefined };
  const isStacked = choices.length > 1;
  const buttons = isStacked ? [...choices, cancel] : [cancel, ...choices];
  return (
    <Dialog
      isOpen
      title={title}
      message={message}
      onClose={() => onAnswer(null)}
      actions={buttons.map(({ value, label, variant }) => (
        <Button
          key={label}
          label={label}
          variant={variant}
          size="large"
          isExpanded
          style={isStacked && { width: "100%" }}
          onPress={() => onAnswer(value)}
        />
      ))}
    />
  );
}

export function useChoice(): RequestChoice {
  const requestChoice = use(ChoiceContext);
  if (requestChoice === null) throw new Error("useChoice requires a ChoiceProvider ancestor");
  return requestChoice;
}
