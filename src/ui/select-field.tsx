import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon";
import { Picker } from "@react-native-picker/picker";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { fontFamilies } from "@/theme/tokens";

import { Button } from "./button";
import { Field, getFieldBoxStyle, type FieldProps } from "./field";
import { FieldButton, FieldValue } from "./field-button";
import type { Option, OptionValue } from "./option";
import { Sheet } from "./sheet";

interface SelectFieldProps<Value extends OptionValue> extends FieldProps {
  readonly options: readonly Option<Value>[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
  readonly placeholder?: string;
  readonly isDisabled?: boolean;
}

export function SelectField<Value extends OptionValue>(
  props: SelectFieldProps<Value>,
): ReactElement {
  return Platform.OS === "ios" ? <WheelSelectField {...props} /> : <DialogSelectField {...props} />;
}

function findOption<Value extends OptionValue>(
  options: readonly Option<Value>[],
  value: OptionValue | null,
): Option<Value> | undefined {
  if (value === null) return undefined;
  return options.find((option) => String(option.value) === String(value));
}

function renderPickerItem(option: Option<OptionValue>): ReactElement {
  return <Picker.Item key={option.value} value={String(option.value)} label={option.label} />;
}

/** The iOS picker is an inline wheel, so it is shown in a sheet and applied with Done. */
function WheelSelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [wheelOption, setWheelOption] = useState<Option<Value>>();
  const selectedOption = findOption(options, value);

  function applyWheelOption(): void {
    if (wheelOption !== undefined) onChange(wheelOption.value);
    setWheelOption(undefined);
  }

  return (
    <>
      <FieldButton
        {...fieldProps}
        text={selectedOption?.label}
        dotColor={selectedOption?.dotColor}
        icon={ArrowDown01Icon}
        onPress={() => setWheelOption(selectedOption ?? options[0])}
      />
      <Sheet
        isOpen={wheelOption !== undefined}
        onClose={() => setWheelOption(undefined)}
        title={fieldProps.label}
        footer={
          <Button
            label={t("common.done")}
            variant="filled"
            size="large"
            isExpanded
            onPress={applyWheelOption}
          />
        }
      >
        <Picker
          accessibilityLabel={fieldProps.label}
          selectedValue={String(wheelOption?.value)}
          onValueChange={(pickedValue) => setWheelOption(findOption(options, pickedValue))}
          itemStyle={{ color: colors.textPrimary, fontFamily: fontFamilies.regular }}
        >
          {options.map(renderPickerItem)}
        </Picker>
      </Sheet>
    </>
  );
}

/** The closed native picker cannot be styled, so it lies invisibly over the drawn field. */
function DialogSelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder,
  isDisabled = false,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const selectedOption = findOption(options, value);
  const boxStyle = getFieldBoxStyle(colors, {
    hasError: fieldProps.error !== undefined,
    isFocused,
  });

  function handleValueChange(pickedValue: OptionValue): void {
    const option = findOption(options, pickedValue);
    if (option !== undefined) onChange(option.value);
  }

  return (
    <Field {...fieldProps}>
      <View>
        <View
          aria-hidden
          style={[boxStyle, isDisabled && { backgroundColor: colors.surfaceMuted }]}
        >
          <FieldValue
            text={selectedOption?.label}
            placeholder={placeholder}
            dotColor={selectedOption?.dotColor}
            icon={ArrowDown01Icon}
          />
        </View>
        <Picker
          accessibilityLabel={fieldProps.label}
          prompt={fieldProps.label}
          enabled={!isDisabled}
          selectedValue={String(selectedOption?.value ?? "")}
          onValueChange={handleValueChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.invisiblePicker}
        >
          {selectedOption === undefined && (
            <Picker.Item value="" label={placeholder ?? t("common.choose")} enabled={false} />
          )}
          {options.map(renderPickerItem)}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  invisiblePicker: { position: "absolute", width: "100%", height: "100%", opacity: 0.004 },
});
