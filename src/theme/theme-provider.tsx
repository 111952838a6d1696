import { createContext, type ReactElement, type ReactNode, use } from "react";
import { useColorScheme } from "react-native";

import { darkColors, lightColors, type Colors } from "./colors";

interface Theme {
  readonly scheme: "light" | "dark";
  readonly colors: Colors;
}

const lightTheme: Theme = { scheme: "light", colors: lightColors };
const darkTheme: Theme = { scheme: "dark", colors: darkColors };

const ThemeContext = createContext<Theme>(lightTheme);

interface ThemeProviderProps {
  readonly preference: "system" | "light" | "dark";
  readonly children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === "system" ? systemScheme : preference;
  return <ThemeContext value={scheme === "dark" ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
