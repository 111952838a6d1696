import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { TextTone } from "@/theme/colors";
import { useTheme } from "@/theme/theme-provider";
import { radii, touchTargets } from "@/theme/tokens";

import { getButtonSurface } from "./button";
import { Icon, type IconSource } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps {
  readonly icon: IconSource;
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: "ghost" | "outline";
  readonly size?: keyof typeof touchTargets;
  readonly tone?: TextTone;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "ghost",
  size = "regular",
  tone,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const sideLength = touchTargets[size];
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        getButtonSurface(colors, variant),
        { width: sideLength, height: sideLength },
      ]}
    >
      <Icon icon={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
