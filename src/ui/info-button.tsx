import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { Dialog } from "./dialog";
import { IconButton } from "./icon-button";
import { Column } from "./stack";
import { Text } from "./text";

interface InfoButtonProps {
  readonly title: string;
  readonly message: string;
  readonly terms?: readonly { readonly name: string; readonly explanation: string }[];
}

export function InfoButton({ title, message, terms = [] }: InfoButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <IconButton
        icon={InformationCircleIcon}
        tone="secondary"
        label={t("common.about", { subject: title })}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        isOpen={isOpen}
        onClose={closeDialog}
        title={title}
        message={message}
        actions={<Button label={t("common.close")} isExpanded onPress={closeDialog} />}
      >
        {terms.map(({ name, explanation }) => (
          <Column key={name}>
            <Text weight="medium">{name}</Text>
            <Text tone="secondary">{explanation}</Text>
          </Column>
        ))}
      </Dialog>
    </>
  );
}
