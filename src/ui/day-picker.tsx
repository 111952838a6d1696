import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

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

export function DayPicker({
  isOpen,
  onClose,
  title,
  value,
  minDay,
  maxDay,
  onSelect,
}: DayPickerProps) {
  const { DateTimePicker, clock } = useServices();
  if (!isOpen) return null;

  function handleConfirm(date: Date) {
    onClose();
    onSelect(lightFormat(date, "yyyy-MM-dd"));
  }

  return (
    <DateTimePicker
      mode="date"
      title={title}
      value={value === null ? new Date(clock.getNowMs()) : parseISO(value)}
      minimumDate={minDay === undefined ? undefined : parseISO(minDay)}
      maximumDate={maxDay === undefined ? undefined : parseISO(`${maxDay}T23:59:59`)}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
