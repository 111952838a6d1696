import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { spacing } from "@/theme/tokens";

import { getFieldBoxStyle } from "./field";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { TextInput } from "./text-input";

interface SearchFieldProps {
  /** Also the placeholder. */
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChangeText, style }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[getFieldBoxStyle(colors, { isFocused }), style]}>
      <Icon icon={Search01Icon} tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== "" && (
        <View style={styles.clear}>
          <IconButton
            icon={Cancel01Icon}
            label={t("common.clearSearch")}
            onPress={() => onChangeText("")}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ clear: { marginVertical: -1, marginRight: -spacing.md } });
