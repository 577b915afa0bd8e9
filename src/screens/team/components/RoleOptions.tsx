import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '../../../api/generated';
import { RadioGroup } from '../../../components';

const roles: readonly Role[] = ['cashier', 'helper', 'organizer'];

interface RoleOptionsProps {
  value: Role;
  onChange: (role: Role) => void;
  isDisabled?: boolean;
}

export function RoleOptions(props: RoleOptionsProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  return (
    <RadioGroup
      label={t('role.label')}
      options={roles.map((role) => ({
        value: role,
        label: t(`common:roles.${role}`),
        description: t(`role.${role}`),
      }))}
      {...props}
    />
  );
}
