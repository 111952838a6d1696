import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

import type { DateTimePickerProps } from "@/platform/services";

/** Uses the imperative API: the component resets its dialog whenever a callback prop changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const confirm = useEffectEvent(onConfirm);
  const cancel = useEffectEvent(onCancel);
  const getDates = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    let isOpen = true;

    function finishPicker(notify: () => void): void {
      if (!isOpen) return;
      isOpen = false;
      notify();
    }

    DateTimePickerAndroid.open({
      ...getDates(),
      mode,
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => finishPicker(() => confirm(date)),
      onDismiss: () => finishPicker(() => cancel()),
      onError: () => finishPicker(() => cancel()),
    });
    return () => finishPicker(() => void DateTimePickerAndroid.dismiss(mode));
  }, [mode]);

  return null;
}
