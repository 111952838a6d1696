import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { useTheme } from "@/theme/theme-provider";

export function Logo({ size = 40 }: { readonly size?: number }) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Taktlog">
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Rect width={40} height={40} rx={10} fill={colors.primary} />
        <Rect x={10} y={11} width={20} height={4} rx={2} fill={colors.onPrimary} />
        <Rect x={10} y={18} width={12} height={4} rx={2} fill={colors.onPrimary} />
        <Rect x={24} y={18} width={6} height={4} rx={2} fill={colors.success.fill} />
        <Rect x={10} y={25} width={16} height={4} rx={2} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}
