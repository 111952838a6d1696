import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { HugeiconsIcon } from "@hugeicons/react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { lightColors, reasonColors } from "@/theme/colors";
import { radii, spacing, touchTargets } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Field } from "@/ui/field";
import { Row } from "@/ui/stack";
import { Touchable } from "@/ui/touchable";

interface ColourFieldProps {
  readonly value: string;
  readonly onChange: (colour: string) => void;
}

export function ColourField({ value, onChange }: ColourFieldProps): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const label = t("setup.reasons.colour");
  return (
    <Field label={label}>
      <Row
        role="radiogroup"
        aria-label={label}
        gap="sm"
        isWrapping
        style={isPhone && styles.phoneGrid}
      >
        {reasonColors.map((colour, index) => (
          <Touchable
            key={colour}
            role="radio"
            label={t("setup.reasons.colourNumber", { number: index + 1 })}
            aria-checked={colour === value}
            feedback="fade"
            onPress={() => onChange(colour)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: colour }]}>
              {colour === value && (
                <HugeiconsIcon icon={Tick02Icon} color={lightColors.surface} strokeWidth={2} />
              )}
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Two rows of five.
  phoneGrid: { maxWidth: 5 * touchTargets.regular + 4 * spacing.sm },
  target: { width: touchTargets.regular, height: touchTargets.regular, padding: spacing.xxs },
  swatch: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radii.full },
});
