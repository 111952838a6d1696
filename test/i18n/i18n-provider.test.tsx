import { render, screen } from "@testing-library/react-native";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";

import { I18nProvider } from "@/i18n/i18n-provider";
import { useFormat } from "@/i18n/use-format";

function Sample() {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  return <Text>{`${t("common.save")} ${formatDecimal(2.5)}`}</Text>;
}

test("I18nProvider applies a changed language to texts and formats in the same render", () => {
  const sample = <Sample />;
  render(<I18nProvider language="en">{sample}</I18nProvider>);

  screen.rerender(<I18nProvider language="de">{sample}</I18nProvider>);

  expect(screen.getByText("Speichern 2,5")).toBeOnTheScreen();
});
