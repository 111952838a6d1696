import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon";
import { type ReactElement, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "./button";
import { CardAction } from "./card";
import type { Option, OptionValue } from "./option";
import { OptionSheet } from "./option-sheet";

interface SelectButtonProps<Value extends OptionValue> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
  /** "card" is the text-only form for `Card.trailing`. */
  readonly variant?: "header" | "card";
  readonly style?: StyleProp<ViewStyle>;
}

export function SelectButton<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  variant = "header",
  style,
}: SelectButtonProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const buttonProps = {
    label: selectedLabel ?? label,
    accessibilityLabel: selectedLabel === undefined ? label : `${label}, ${selectedLabel}`,
    trailingIcon: ArrowDown01Icon,
    onPress: () => setIsOpen(true),
  };
  return (
    <>
      {variant === "card" ? (
        <CardAction {...buttonProps} />
      ) : (
        <Button {...buttonProps} numberOfLines={1} style={[{ flexShrink: 1 }, style]} />
      )}
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
