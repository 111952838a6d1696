import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";

import { useTheme } from "@/theme/theme-provider";

export function Logo({ size = 40 }: { readonly size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Taktlog">
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Rect width={40} height={40} rx={10} fill={colors.primary} />
        <G strokeWidth={4} strokeLinecap="round">
          <Path d="M12 13H28M12 20H20M12 27H24" stroke={colors.onPrimary} />
          <Path d="M26 20H28" stroke={colors.success.fill} />
        </G>
      </Svg>
    </View>
  );
}
