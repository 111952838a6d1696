import { HugeiconsIcon, type IconSvgElement } from "@hugeicons/react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { getTextColor, type TextTone } from "@/theme/colors";
import { useTheme } from "@/theme/theme-provider";
import { iconSizes } from "@/theme/tokens";

export type IconSource = IconSvgElement;

interface IconProps {
  readonly icon: IconSource;
  readonly size?: keyof typeof iconSizes;
  readonly tone?: TextTone;
}

export function Icon({ icon, size = "regular", tone = "primary" }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <HugeiconsIcon
        icon={icon}
        size={iconSizes[size]}
        color={getTextColor(colors, tone)}
        strokeWidth={1.6}
      />
    </View>
  );
}
