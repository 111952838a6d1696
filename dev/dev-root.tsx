import { type ComponentType, type ReactElement, useEffect, useState } from "react";
import { ActivityIndicator, Platform, StyleSheet, Text, View } from "react-native";

import { createAppRoot } from "@/app-root";

import { openBrowserEnvironment } from "./browser/browser-environment";
import { openDeviceEnvironment } from "./device-environment";
import { prepareScenario } from "./prepare-scenario";

type StartupState =
  | { readonly status: "loading" }
  | { readonly status: "failed"; readonly message: string }
  | { readonly status: "ready"; readonly AppRoot: ComponentType };

async function loadAppRoot(): Promise<ComponentType> {
  const openEnvironment = Platform.OS === "web" ? openBrowserEnvironment : openDeviceEnvironment;
  const { scenarioName, services } = await openEnvironment();
  return createAppRoot(await prepareScenario(scenarioName, services));
}

export function DevRoot(): ReactElement {
  const [state, setState] = useState<StartupState>({ status: "loading" });

  useEffect(() => {
    loadAppRoot().then(
      (AppRoot) => setState({ status: "ready", AppRoot }),
      (error: unknown) => {
        console.error(error);
        setState({ status: "failed", message: String(error) });
      },
    );
  }, []);

  if (state.status === "loading") {
    return (
      <View style={styles.message}>
        <ActivityIndicator />
        <Text style={styles.text}>Preparing the scenario…</Text>
      </View>
    );
  }
  if (state.status === "failed") {
    return (
      <View style={styles.message} testID="scenario-failed">
        <Text style={styles.text}>{state.message}</Text>
      </View>
    );
  }
  return (
    <View style={styles.app} testID="scenario-ready">
      <state.AppRoot />
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  message: { flex: 1, alignItems: "center", justifyContent: "center", gap: 16, padding: 24 },
  text: { color: "#737373" },
});
