import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/services/types';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { label, value, timeZone, colorScheme, onChange } = props;
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={format(value, "yyyy-MM-dd'T'HH:mm", { in: tz(timeZone) })}
      style={{
        colorScheme,
        fontFamily: 'sans-serif',
        fontSize: 16,
        padding: 12,
        borderRadius: 14,
        border: '1px solid gray',
      }}
      onChange={({ target }) => {
        if (target.value !== '') {
          onChange(new Date(parseISO(target.value, { in: tz(timeZone) }).getTime()));
        }
      }}
    />
  );
}
