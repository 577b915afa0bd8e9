import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../types';

function openDialog(mode: 'date' | 'time', value: Date, timeZone: string): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: timeZone,
      onValueChange: (_event, date) => {
        resolve(date);
      },
      onDismiss: () => {
        resolve(null);
      },
      onError: reject,
    });
  });
}

/** Android has no `datetime` mode, so it shows a date dialog and then a time dialog. */
function DialogPicker({ value, timeZone, onChange, onClose }: DateTimePickerProps): null {
  const openDialogs = useEffectEvent(async () => {
    try {
      const date = await openDialog('date', value, timeZone);
      const dateTime = date && (await openDialog('time', date, timeZone));
      if (dateTime) {
        onChange(dateTime);
      }
    } finally {
      onClose();
    }
  });

  useEffect(() => {
    void openDialogs();
  }, []);
  return null;
}

function InlinePicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      accessibilityLabel={props.label}
      mode="datetime"
      display="spinner"
      value={props.value}
      timeZoneName={props.timeZone}
      locale={props.locale}
      themeVariant={props.colorScheme}
      onValueChange={(_event, date) => {
        props.onChange(date);
      }}
    />
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}
