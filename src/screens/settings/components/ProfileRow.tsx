import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateUser } from '../../../api/account';
import type { User } from '../../../api/generated';
import { Row } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { getInitials } from '../../../utils/text';
import { NameSheet } from './NameSheet';

export function ProfileRow({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('auth');
  const { isOpen, onOpen, onClose } = useDisclosure();
  const update = useUpdateUser();

  return (
    <>
      <Row
        tileText={getInitials(user.displayName)}
        title={user.displayName}
        caption={user.email}
        hasChevron
        onPress={onOpen}
      />
      <NameSheet
        isOpen={isOpen}
        onClose={onClose}
        label={t('displayName.label')}
        hint={t('displayName.hint')}
        initialName={user.displayName}
        onSave={(displayName) => update.mutateAsync({ displayName })}
      />
    </>
  );
}
