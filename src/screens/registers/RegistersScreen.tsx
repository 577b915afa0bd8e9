import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegisterList } from '../../api/registers';
import { ListScreen } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenTab } from '../../hooks/useOpenTab';
import { RegisterCard } from './components/RegisterCard';
import { describeRevenue, getPollTime } from './register.view';

export function RegistersScreen(): ReactElement {
  const { t } = useTranslation('registers');
  const formatter = useFormatter();
  const openTab = useOpenTab();
  const query = useRegisterList();
  const registers = query.data;

  return (
    <ListScreen
      layout="stack"
      title={t('title')}
      subtitle={registers ? describeRevenue(registers, formatter) : null}
      items={registers}
      query={query}
      renderItem={(register) => <RegisterCard register={register} polledAt={getPollTime(query)} />}
      emptyState={{
        icon: Smartphone,
        title: t('empty.title'),
        message: t('empty.message'),
        action: {
          label: t('empty.action'),
          onPress: () => {
            openTab('Team');
          },
        },
      }}
    />
  );
}
