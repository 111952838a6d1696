import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MAX_TEXT_LENGTH } from "@/domain/limits";
import { useTheme } from "@/theme/theme-provider";
import { spacing, touchTargets } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { Icon } from "@/ui/icon";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import { TextField } from "@/ui/text-field";
import { Touchable } from "@/ui/touchable";

import type { DraftDispatch } from "./capture-draft";

interface NoteRowProps {
  readonly note: string;
  readonly dispatch: DraftDispatch;
}

/** Edits the note in a sheet, which stays above the system keyboard. Closing it keeps the text. */
export function NoteRow({ note, dispatch }: NoteRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const hasNote = note.trim() !== "";
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Touchable
        label={hasNote ? `${t("capture.note.title")}, ${note}` : t("capture.note.add")}
        onPress={() => setIsOpen(true)}
        style={[styles.row, { borderColor: colors.border }]}
      >
        <Icon icon={PencilEdit02Icon} size="small" tone="secondary" />
        <Text
          variant="small"
          tone={hasNote ? "primary" : "secondary"}
          numberOfLines={2}
          style={styles.text}
        >
          {hasNote ? note : t("capture.note.add")}
        </Text>
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t("capture.note.add")}
        footer={
          <Button variant="filled" label={t("common.done")} isExpanded onPress={closeSheet} />
        }
      >
        <TextField
          label={t("capture.note.title")}
          value={note}
          multiline
          autoFocus
          maxLength={MAX_TEXT_LENGTH}
          onChangeText={(text) => dispatch({ type: "change", changes: { note: text } })}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: touchTargets.large,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
});
