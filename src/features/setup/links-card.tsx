import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon";
import PackageIcon from "@hugeicons/core-free-icons/PackageIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMachineState } from "@/store/store-hooks";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";

/** Leads to the machine's products and calendar. The setup form stays mounted below them. */
export function LinksCard({ machineId }: { readonly machineId: string }): ReactElement {
  const { t } = useTranslation();
  const products = useMachineState(machineId)?.products ?? [];
  const count = products.filter(({ active }) => active).length;
  return (
    <Card isFlush>
      <ListRow
        icon={PackageIcon}
        title={t("products.title")}
        subtitle={
          count === 0 ? t("setup.links.productsHint") : t("setup.links.productCount", { count })
        }
        onPress={() =>
          router.push({ pathname: "/machines/[machineId]/products", params: { machineId } })
        }
      />
      <ListRow
        hasDivider
        icon={Calendar03Icon}
        title={t("calendar.title")}
        subtitle={t("calendar.subtitle")}
        onPress={() => router.push({ pathname: "/calendar", params: { machineId } })}
      />
    </Card>
  );
}
