import type { ReactElement } from 'react';
import { useController, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../../components';
import { moveSchedule, type Region, type Schedule } from '../bazaar.model';

interface ScheduleFieldsProps<Values extends Schedule> {
  control: Control<Values>;
  region: Region;
}

/** The start and the end. Changing the start moves the end along. */
export function ScheduleFields<Values extends Schedule>({
  control,
  region,
}: ScheduleFieldsProps<Values>): ReactElement {
  const { t } = useTranslation('bazaars');
  const { field: endField } = useController({ control, name: 'endsAt' as Path<Values> });

  return (
    <>
      <DateTimeField
        control={control}
        name={'startsAt' as Path<Values>}
        label={t('form.startsAt.label')}
        region={region}
        onValueChange={(startsAt, previousStartsAt) => {
          const schedule = { startsAt: previousStartsAt, endsAt: endField.value as string };
          endField.onChange(moveSchedule(schedule, startsAt).endsAt);
        }}
      />
      <DateTimeField
        control={control}
        name={endField.name}
        label={t('form.endsAt.label')}
        region={region}
      />
    </>
  );
}
