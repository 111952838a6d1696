import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { useFormat } from "@/i18n/use-format";
import { useTheme } from "@/theme/theme-provider";
import { opacities } from "@/theme/tokens";

import { Field, getFieldBoxStyle, type FieldProps } from "./field";
import { Text } from "./text";
import { TextInput, type TextInputProps } from "./text-input";

interface TextFieldProps extends FieldProps, TextInputProps {
  readonly suffix?: string;
  /** A control at the end of the box, such as a unit selector. */
  readonly trailing?: ReactNode;
  /** Shows "length / limit" without cutting the text. A multiline field defaults to `maxLength`. */
  readonly counterLimit?: number;
  readonly isDisabled?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  suffix,
  trailing,
  counterLimit,
  isDisabled = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const { formatInteger } = useFormat();
  const [isFocused, setIsFocused] = useState(false);
  const { value, multiline, maxLength } = inputProps;
  const limit = counterLimit ?? (multiline ? maxLength : undefined);
  const counter =
    limit === undefined ? undefined : `${formatInteger(value.length)} / ${formatInteger(limit)}`;

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      counter={counter}
      style={style}
    >
      <View
        style={[
          getFieldBoxStyle(colors, { hasError: error !== undefined, isFocused }),
          multiline && { flexGrow: 1 },
          isDisabled && { opacity: opacities.disabled },
        ]}
      >
        <TextInput
          {...inputProps}
          aria-label={label}
          readOnly={isDisabled}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix !== undefined && <Text tone="secondary">{suffix}</Text>}
        {trailing}
      </View>
    </Field>
  );
}
