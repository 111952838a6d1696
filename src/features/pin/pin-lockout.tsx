import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { LOCKOUT_MS } from "@/domain/pin";
import { useAppState } from "@/store/store-hooks";
import { useTheme } from "@/theme/theme-provider";
import { radii, spacing } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { Meter } from "@/ui/meter";
import { Overlay } from "@/ui/overlay";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

import { useLockoutCountdown } from "./use-lockout-countdown";

const CONTENT_WIDTH = 360;

function ignoreBack(): void {}

/** Covers the whole app during a lockout. The screens below stay mounted. */
export function PinLockout(): ReactElement | null {
  const lockoutEndMs = useAppState((state) => state.pinAttempts.lockoutEndMs);
  if (lockoutEndMs === null) return null;
  return <LockoutOverlay key={lockoutEndMs} lockoutEndMs={lockoutEndMs} />;
}

function LockoutOverlay({ lockoutEndMs }: { readonly lockoutEndMs: number }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const remainingMs = useLockoutCountdown(lockoutEndMs);
  if (remainingMs <= 0) return null;
  const remainingSec = Math.ceil(remainingMs / 1000);
  const unit = t("pin.lockout.seconds", { count: remainingSec });

  return (
    <Overlay onBack={ignoreBack}>
      <ScrollView
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={styles.screen}
      >
        <View style={[styles.tile, { backgroundColor: colors.danger.background }]}>
          <Icon icon={SquareLock02Icon} size="hero" tone="danger" />
        </View>
        <Column accessible role="alert" gap="sm" style={styles.block}>
          <Text variant="title" align="center">
            {t("pin.lockout.title")}
          </Text>
          <Text tone="secondary" align="center">
            {t("pin.lockout.message")}
          </Text>
        </Column>
        <Column accessible role="timer" aria-label={`${remainingSec} ${unit}`} align="center">
          <Text variant="display" isTabular>
            {remainingSec}
          </Text>
          <Text tone="secondary">{unit}</Text>
        </Column>
        <View style={styles.block}>
          <Meter ratio={remainingMs / LOCKOUT_MS} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  screen: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    padding: spacing.xl,
  },
  tile: { padding: spacing.lg, borderRadius: radii.card },
  block: { width: "100%", maxWidth: CONTENT_WIDTH },
});
