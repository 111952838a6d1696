import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Taktlog",
  slug: "taktlog",
  scheme: "taktlog",
  platforms: ["android", "ios"],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
