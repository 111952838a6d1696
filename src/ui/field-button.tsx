import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useTheme } from "@/theme/theme-provider";

import { Dot } from "./dot";
import { Field, getFieldBoxStyle, type FieldProps } from "./field";
import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface FieldValueProps {
  /** `undefined` shows the placeholder. */
  readonly text: string | undefined;
  readonly placeholder?: string;
  readonly dotColor?: string;
  readonly icon: IconSource;
}

export function FieldValue({ text, placeholder, dotColor, icon }: FieldValueProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {dotColor !== undefined && <Dot color={dotColor} />}
      <Text
        tone={text === undefined ? "secondary" : "primary"}
        numberOfLines={1}
        style={{ flex: 1 }}
      >
        {text ?? placeholder ?? t("common.choose")}
      </Text>
      <Icon icon={icon} size="small" />
    </>
  );
}

interface FieldButtonProps extends FieldProps, FieldValueProps {
  readonly onPress: () => void;
  readonly isDisabled?: boolean;
}

/** A field that shows a value and opens a picker. */
export function FieldButton({
  text,
  placeholder,
  dotColor,
  icon,
  onPress,
  isDisabled,
  ...fieldProps
}: FieldButtonProps): ReactElement {
  const { colors } = useTheme();
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <Touchable
        label={text === undefined ? label : `${label}, ${text}`}
        isDisabled={isDisabled}
        onPress={() => onPress()}
        style={getFieldBoxStyle(colors, { hasError: error !== undefined })}
      >
        <FieldValue text={text} placeholder={placeholder} dotColor={dotColor} icon={icon} />
      </Touchable>
    </Field>
  );
}
