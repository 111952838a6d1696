import FilterIcon from "@hugeicons/core-free-icons/FilterIcon";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Action } from "@/domain/action";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { Card, OPEN_ENDED_CARD_STYLE } from "@/ui/card";
import { EmptyState } from "@/ui/empty-state";
import { FLOATING_ACTION_CLEARANCE } from "@/ui/screen";
import { ScrollPane } from "@/ui/scroll-pane";

import { ActionRow } from "./action-row";

interface ActionListProps {
  /** The actions that pass the status filter. */
  readonly actions: readonly Action[];
  readonly selectedId: string | undefined;
  readonly isMachineHidden: boolean;
  readonly onActionPress: (action: Action) => void;
  readonly onShowAll: () => void;
}

export function ActionList(props: ActionListProps): ReactElement {
  const { actions, selectedId, isMachineHidden, onActionPress, onShowAll } = props;
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  return (
    <Card isFlush style={[styles.card, isPhone && OPEN_ENDED_CARD_STYLE]}>
      {actions.length === 0 ? (
        <ScrollPane>
          <EmptyState
            icon={FilterIcon}
            title={t("actions.list.noMatchTitle")}
            message={t("actions.list.noMatchMessage")}
          >
            <Button label={t("actions.list.showAll")} onPress={onShowAll} />
          </EmptyState>
        </ScrollPane>
      ) : (
        <FlashList
          data={actions}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ paddingBottom: isPhone ? FLOATING_ACTION_CLEARANCE : 0 }}
          keyboardShouldPersistTaps="handled"
          // The default keeps the first visible row in place, which hides a new first row.
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item, index }) => (
            <ActionRow
              action={item}
              isMachineHidden={isMachineHidden}
              isSelected={item.id === selectedId}
              hasDivider={index > 0}
              onPress={() => onActionPress(item)}
            />
          )}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
