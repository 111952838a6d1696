import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { set } from "date-fns/set";
import { type CSSProperties, type ReactElement, useState } from "react";
import { Modal } from "react-native";

import type { DateTimePickerProps } from "@/platform/services";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** Like the native pickers, this changes only the part of `value` that `mode` names. */
function parseInput(text: string, mode: DateTimePickerProps["mode"], value: Date): Date {
  const parsed = parse(text, INPUT_FORMATS[mode], value);
  if (mode === "time") return parsed;
  return set(parsed, { hours: value.getHours(), minutes: value.getMinutes() });
}

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const [text, setText] = useState(format(value, INPUT_FORMATS[mode]));

  function formatLimit(limit: Date | undefined): string | undefined {
    return mode === "date" && limit !== undefined ? format(limit, INPUT_FORMATS.date) : undefined;
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div style={styles.backdrop}>
        <form
          data-testid="date-time-picker"
          style={styles.dialog}
          onSubmit={(event) => {
            event.preventDefault();
            onConfirm(parseInput(text, mode, value));
          }}
        >
          <strong>{title}</strong>
          <input
            required
            aria-label={title}
            type={mode}
            value={text}
            min={formatLimit(minimumDate)}
            max={formatLimit(maximumDate)}
            onChange={(event) => setText(event.target.value)}
            style={styles.control}
          />
          <button type="submit" style={styles.control}>
            OK
          </button>
          <button type="button" onClick={onCancel} style={styles.control}>
            Cancel
          </button>
        </form>
      </div>
    </Modal>
  );
}

const styles = {
  backdrop: { flex: 1, display: "grid", placeItems: "center", background: "#00000066" },
  dialog: {
    display: "grid",
    gap: 12,
    width: 260,
    padding: 24,
    borderRadius: 12,
    colorScheme: "light dark",
    background: "Canvas",
    color: "CanvasText",
    font: "16px system-ui, sans-serif",
  },
  control: { minHeight: 48, padding: "0 12px", font: "inherit" },
} satisfies Record<string, CSSProperties>;
