import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatterFor } from '../../hooks/useFormatter';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme';
import { AppButton } from '../common/AppButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

interface DateTimeFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The bazaar whose time zone applies. */
  region: { currency: string; timeZone: string };
  placeholder?: string;
  /** The value that an empty field takes when it is opened. Defaults to the current time. */
  suggestedValue?: string;
  onValueChange?: (value: string, previousValue: string) => void;
}

/** The value is an ISO 8601 timestamp, or '' in an optional field that is empty. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  region,
  placeholder,
  suggestedValue,
  onValueChange,
  ...fieldTexts
}: DateTimeFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const locale = useLocale();
  const { DateTimePicker, clock } = useServices();
  const { formatDateTime } = useFormatterFor(region);
  const { isOpen, onOpen, onClose } = useDisclosure();
  const { field, fieldState } = useController({ control, name });
  const timestamp: string = field.value;
  const hasValue = timestamp !== '';
  const { label, isOptional } = fieldTexts;

  function openPicker(): void {
    if (!hasValue) {
      field.onChange(suggestedValue ?? new Date(clock.now()).toISOString());
    }
    onOpen();
  }

  return (
    <FieldFrame errorMessage={fieldState.error?.message} {...fieldTexts}>
      <PickerButton
        label={label}
        valueText={hasValue ? formatDateTime(timestamp) : undefined}
        placeholder={placeholder}
        icon={CalendarClock}
        hasError={fieldState.invalid}
        onPress={isOpen ? onClose : openPicker}
      />
      {isOpen && hasValue && (
        <DateTimePicker
          label={label}
          value={new Date(timestamp)}
          timeZone={region.timeZone}
          locale={locale}
          colorScheme={isDark ? 'dark' : 'light'}
          onChange={(date) => {
            field.onChange(date.toISOString());
            onValueChange?.(date.toISOString(), timestamp);
          }}
          onClose={onClose}
        />
      )}
      {isOptional && hasValue && (
        <AppButton
          label={t('fields.clearDate')}
          variant="text"
          onPress={() => {
            onClose();
            field.onChange('');
          }}
        />
      )}
    </FieldFrame>
  );
}
