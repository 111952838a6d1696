import Notification03Icon from "@hugeicons/core-free-icons/Notification03Icon";
import { useSegments } from "expo-router";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { toEpochMs } from "@/domain/time";
import { RAIL_WIDTH } from "@/features/shell/tab-bar";
import { useFormat } from "@/i18n/use-format";
import type { AppState } from "@/store/app-state";
import { listPlantDueIntervals } from "@/store/due-intervals";
import { useAppStore } from "@/store/store-hooks";
import { useTheme } from "@/theme/theme-provider";
import { overlayShadow, radii, spacing, touchTargets } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { FadeIn } from "@/ui/fade-in";
import { Icon } from "@/ui/icon";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useHaptic } from "@/ui/use-haptic";

import { getIntervalLabel } from "./interval-label";

const DISPLAY_DURATION_MS = 15_000;
const TABLET_WIDTH = 300;

interface Announcement {
  readonly title: string;
  readonly message: string;
}

/** Names the intervals that the last step of the clock made due, for `DISPLAY_DURATION_MS`. */
function useDueAnnouncement(): Announcement | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useAppStore();
  const playHaptic = useHaptic();
  const [announcement, setAnnouncement] = useState<Announcement>();

  const announceDueIntervals = useEffectEvent((state: AppState, previous: AppState) => {
    if (state.nowMs <= previous.nowMs) return;
    const intervals = listPlantDueIntervals(state).filter(
      ({ end }) => toEpochMs(end) > previous.nowMs,
    );
    const [firstInterval] = intervals;
    if (firstInterval === undefined) return;
    const machineNames = state.machines
      .filter(({ id }) => intervals.some(({ machineId }) => machineId === id))
      .map(({ name }) => name)
      .join(", ");
    const title = t("capture.banner.title", { count: intervals.length });
    const label = getIntervalLabel(firstInterval, format, t).text;
    const message = intervals.length === 1 ? `${label} · ${machineNames}` : machineNames;
    playHaptic("warning");
    AccessibilityInfo.announceForAccessibility(`${title}, ${message}`);
    setAnnouncement({ title, message });
  });

  useEffect(
    () => store.state.subscribe((state, previous) => announceDueIntervals(state, previous)),
    [store],
  );

  useEffect(() => {
    if (announcement === undefined) return undefined;
    const timeout = setTimeout(() => setAnnouncement(undefined), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [announcement]);

  return announcement;
}

export function DueBanner(): ReactElement | null {
  const announcement = useDueAnnouncement();
  return announcement === undefined ? null : <BannerPanel {...announcement} />;
}

/** Lies over the screen's title and takes no touches, so it neither moves nor covers a control. */
function BannerPanel({ title, message }: Announcement): ReactElement {
  const { colors } = useTheme();
  const { isPhone, isLowTablet, hasRail, pageMargin, width } = useLayout();
  const insets = useSafeAreaInsets();
  const isTabScreen = useSegments()[0] === "(tabs)";
  const railWidth = hasRail ? RAIL_WIDTH : 0;
  const left = insets.left + pageMargin + (isTabScreen ? railWidth : touchTargets.regular);
  const frame = {
    top: insets.top + (isPhone || isLowTablet ? spacing.sm : spacing.xl),
    left,
    width: isPhone ? width - left - pageMargin - touchTargets.large : TABLET_WIDTH,
  };
  return (
    <View style={[styles.container, frame]}>
      <FadeIn
        role="status"
        style={[
          styles.banner,
          { backgroundColor: colors.warning.background, borderColor: colors.warning.fill },
        ]}
      >
        <Icon icon={Notification03Icon} tone="warning" />
        <Column flex={1}>
          <Text weight="medium" tone="warning" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" numberOfLines={1}>
            {message}
          </Text>
        </Column>
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", pointerEvents: "none" },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: touchTargets.large,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: overlayShadow,
  },
});
