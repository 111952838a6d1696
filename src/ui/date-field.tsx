import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon";
import { type ReactElement, useState } from "react";

import { useFormat } from "@/i18n/use-format";

import { DayPicker } from "./day-picker";
import type { FieldProps } from "./field";
import { FieldButton } from "./field-button";

interface DateFieldProps extends FieldProps {
  /** "YYYY-MM-DD", like `minDay` and `maxDay`. */
  readonly value: string | null;
  readonly onChange: (day: string) => void;
  readonly minDay?: string;
  readonly maxDay?: string;
  /** Replaces the formatted date, for example with "Today". */
  readonly displayText?: string;
  readonly placeholder?: string;
  readonly isDisabled?: boolean;
}

export function DateField({
  value,
  onChange,
  minDay,
  maxDay,
  displayText,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = value === null ? undefined : formatDate(value);
  return (
    <>
      <FieldButton
        {...fieldProps}
        text={displayText ?? dateText}
        icon={Calendar03Icon}
        onPress={() => setIsOpen(true)}
      />
      <DayPicker
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        value={value}
        minDay={minDay}
        maxDay={maxDay}
        onSelect={onChange}
      />
    </>
  );
}
