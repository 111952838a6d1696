import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { BreakdownFormValues } from "@/domain/breakdown-form-values";
import { MAX_INITIALS_LENGTH, MAX_TEXT_LENGTH } from "@/domain/limits";
import { useLayout } from "@/theme/use-layout";
import { Card } from "@/ui/card";
import { TextField } from "@/ui/text-field";

interface CommentCardProps {
  readonly values: BreakdownFormValues;
  readonly onChange: (changes: Partial<BreakdownFormValues>) => void;
  readonly commentError: string | undefined;
}

export function CommentCard({ values, onChange, commentError }: CommentCardProps): ReactElement {
  const { t } = useTranslation();
  const growingStyle = useLayout().hasTwoPanes && styles.growing;
  return (
    <Card title={t("breakdowns.form.comment")} style={growingStyle}>
      <TextField
        label={t("breakdowns.form.comment")}
        isLabelHidden
        multiline
        placeholder={t("breakdowns.form.commentPlaceholder")}
        counterLimit={MAX_TEXT_LENGTH}
        value={values.comment}
        error={commentError}
        onChangeText={(comment) => onChange({ comment })}
        style={growingStyle}
      />
      <TextField
        label={t("breakdowns.form.initials")}
        placeholder={t("common.optional")}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_INITIALS_LENGTH}
        value={values.authorInitials}
        onChangeText={(authorInitials) => onChange({ authorInitials })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
