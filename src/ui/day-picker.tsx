import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";

import { useServices } from "@/platform/services-context";

interface DayPickerProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly title: string;
  /** "YYYY-MM-DD", like `minDay` and `maxDay`. `null` opens the picker on today. */
  readonly value: string | null;
  readonly minDay?: string;
  readonly maxDay?: string;
  /** Called after `onClose`. */
  readonly onSelect: (day: string) => void;
}

/** The iOS wheel shows the nearest allowed date but reports no change, so Done would return `date`. */
function clampDate(date: Date, minimumDate?: Date, maximumDate?: Date): Date {
  if (minimumDate !== undefined && date < minimumDate) return minimumDate;
  if (maximumDate !== undefined && date > maximumDate) return maximumDate;
  return date;
}

export function DayPicker({
  isOpen,
  onClose,
  title,
  value,
  minDay,
  maxDay,
  onSelect,
}: DayPickerProps): ReactElement | null {
  const { DateTimePicker, clock } = useServices();
  if (!isOpen) return null;

  const initialDate = value === null ? new Date(clock.getNowMs()) : parseISO(value);
  const minimumDate = minDay === undefined ? undefined : parseISO(minDay);
  const maximumDate = maxDay === undefined ? undefined : parseISO(`${maxDay}T23:59:59`);

  function handleConfirm(date: Date): void {
    onClose();
    onSelect(lightFormat(date, "yyyy-MM-dd"));
  }

  return (
    <DateTimePicker
      mode="date"
      title={title}
      value={clampDate(initialDate, minimumDate, maximumDate)}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
