import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PIN_LENGTH } from "@/domain/pin";
import { useTheme } from "@/theme/theme-provider";
import { radii, spacing, typography } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Card } from "@/ui/card";
import { Icon } from "@/ui/icon";
import { Keypad } from "@/ui/keypad";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

const PAD_WIDTH = 400;
const KEYPAD_MAX_HEIGHT = 368;

interface PinPadProps {
  readonly title: string;
  readonly message: string;
  /** Replaces `message`. */
  readonly error?: string;
  /** Keys are ignored until the returned promise settles; the entry is then cleared. */
  readonly onComplete: (pin: string) => Promise<void>;
  readonly footer: ReactNode;
}

export function PinPad({ title, message, error, onComplete, footer }: PinPadProps): ReactElement {
  const { colors } = useTheme();
  const { isPhone } = useLayout();
  const [enteredCount, setEnteredCount] = useState(0);
  // Two presses can arrive before a render.
  const digitsRef = useRef("");

  function setDigits(digits: string): void {
    digitsRef.current = digits;
    setEnteredCount(digits.length);
  }

  function editDigits(digits: string): void {
    if (digitsRef.current.length === PIN_LENGTH) return;
    setDigits(digits);
    if (digits.length === PIN_LENGTH) void onComplete(digits).finally(() => setDigits(""));
  }

  return (
    <View style={styles.pad}>
      <Column gap="sm" align="center">
        {!isPhone && (
          <View
            style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.border }]}
          >
            <Icon icon={SquareLock02Icon} size="hero" />
          </View>
        )}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text
          aria-live="polite"
          role={error === undefined ? undefined : "alert"}
          tone={error === undefined ? "secondary" : "danger"}
          align="center"
          style={styles.message}
        >
          {error ?? message}
        </Text>
      </Column>
      <PinDots enteredCount={enteredCount} hasError={error !== undefined && enteredCount === 0} />
      <Card style={styles.keypadCard}>
        <Keypad
          onDigit={(digit) => editDigits(digitsRef.current + digit)}
          onBackspace={() => editDigits(digitsRef.current.slice(0, -1))}
          onClear={() => editDigits("")}
          style={styles.keypad}
        />
      </Card>
      {footer}
    </View>
  );
}

interface PinDotsProps {
  readonly enteredCount: number;
  readonly hasError: boolean;
}

function PinDots({ enteredCount, hasError }: PinDotsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const emptyStyle = { borderColor: hasError ? colors.danger.fill : colors.textSecondary };
  const filledStyle = { borderColor: colors.primary, backgroundColor: colors.primary };
  return (
    <View
      accessible
      role="img"
      aria-label={t("pin.progress", { enteredCount, length: PIN_LENGTH })}
      style={styles.dots}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < enteredCount ? filledStyle : emptyStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    gap: spacing.lg,
    width: "100%",
    maxWidth: PAD_WIDTH,
  },
  tile: { padding: spacing.lg, marginBottom: spacing.sm, borderWidth: 1, borderRadius: radii.card },
  // Two lines are reserved, so that the keys do not move when an error appears.
  message: { minHeight: 2 * typography.body.lineHeight },
  dots: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.xl,
    marginBottom: spacing.sm,
  },
  dot: { width: spacing.xl, height: spacing.xl, borderWidth: 2, borderRadius: radii.full },
  keypadCard: { flexGrow: 1, maxHeight: KEYPAD_MAX_HEIGHT },
  keypad: { flexGrow: 1 },
});
