import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useState } from "react";

import { useServices } from "@/platform/services-context";

import type { FieldProps } from "./field";
import { FieldButton } from "./field-button";

// The picker needs a full date. On a day without a clock change, every time of day exists.
const REFERENCE_DAY = "2020-01-15";

interface TimeFieldProps extends FieldProps {
  /** "HH:mm" */
  readonly value: string;
  readonly onChange: (time: string) => void;
  readonly isDisabled?: boolean;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(date: Date): void {
    setIsOpen(false);
    onChange(lightFormat(date, "HH:mm"));
  }

  return (
    <>
      <FieldButton
        {...fieldProps}
        text={value}
        icon={Clock01Icon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          title={fieldProps.label}
          value={parseISO(`${REFERENCE_DAY}T${value}`)}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
