import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { spacing, touchTargets } from "@/theme/tokens";

import { Dot } from "./dot";
import { Icon } from "./icon";
import type { Option, OptionValue } from "./option";
import { SearchField } from "./search-field";
import { Sheet } from "./sheet";
import { Column } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

interface OptionSheetProps<Value extends OptionValue> {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly title: string;
  readonly options: readonly Option<Value>[];
  readonly value?: Value | null;
  /** Called after `onClose`. */
  readonly onSelect: (value: Value) => void;
  /** Defaults to true for more than 10 options. */
  readonly isSearchable?: boolean;
}

export function OptionSheet<Value extends OptionValue>({
  isOpen,
  onClose,
  title,
  options,
  value,
  onSelect,
  isSearchable,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const hasSearch = isSearchable ?? options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const normalizedQuery = query.trim().toLowerCase();
  const matches = options.filter((option) => option.label.toLowerCase().includes(normalizedQuery));

  function closeSheet(): void {
    setQuery("");
    onClose();
  }

  function selectOption(option: Option<Value>): void {
    closeSheet();
    onSelect(option.value);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={title}
      isFlush
      isFullHeight={hasSearch}
      header={
        hasSearch ? (
          <SearchField label={t("common.search")} value={query} onChangeText={setQuery} />
        ) : undefined
      }
    >
      <Column role="radiogroup" aria-label={title}>
        {matches.map((option, index) => (
          <OptionRow
            key={option.value}
            option={option}
            isSelected={option.value === value}
            hasDivider={index > 0}
            onPress={() => selectOption(option)}
          />
        ))}
      </Column>
      {matches.length === 0 && (
        <Column padding="xl">
          <Text tone="secondary" align="center">
            {t("common.noMatches")}
          </Text>
        </Column>
      )}
    </Sheet>
  );
}

interface OptionRowProps {
  readonly option: Option<OptionValue>;
  readonly isSelected: boolean;
  readonly hasDivider: boolean;
  readonly onPress: () => void;
}

function OptionRow({ option, isSelected, hasDivider, onPress }: OptionRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      label={option.label}
      accessibilityHint={option.description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.row,
        hasDivider && { borderTopWidth: 1, borderColor: colors.border },
        isSelected && { backgroundColor: colors.surfaceMuted },
      ]}
    >
      {option.dotColor !== undefined && <Dot color={option.dotColor} />}
      <Column flex={1}>
        <Text weight={isSelected ? "medium" : "regular"}>{option.label}</Text>
        {option.description !== undefined && (
          <Text variant="small" tone="secondary">
            {option.description}
          </Text>
        )}
      </Column>
      {isSelected && <Icon icon={Tick02Icon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: touchTargets.large,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
