import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { DateTimePickerProps } from "@/platform/services";
import { useTheme } from "@/theme/theme-provider";
import { Button } from "@/ui/button";
import { Sheet } from "@/ui/sheet";

/** The iOS picker is an inline wheel that reports every change, so a sheet adds the confirmation. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t, i18n } = useTranslation();
  const { scheme } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={
        <Button
          isExpanded
          variant="filled"
          size="large"
          label={t("common.done")}
          onPress={() => onConfirm(selectedValue)}
        />
      }
    >
      <NativeDateTimePicker
        testID="date-time-wheel"
        display="spinner"
        mode={mode}
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        // Both locales use the 24-hour clock, as the rest of the app does.
        locale={i18n.language === "de" ? "de-DE" : "en-GB"}
        themeVariant={scheme}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.wheel}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: "center" } });
