import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton, IconButton, ListScreen, type Action } from '../../components';
import { useBazaarList } from '../../hooks/useBazaarList';
import { useBazaarSelection } from '../../hooks/useBazaarSelection';
import type { StackScreenProps } from '../../types/navigation';
import { BazaarRow } from './components/BazaarRow';

export function BazaarsScreen({ navigation }: StackScreenProps<'Bazaars'>): ReactElement {
  const { t } = useTranslation(['bazaars', 'common']);
  const query = useBazaarList();
  const { selectedBazaar } = useBazaarSelection();
  const createAction: Action = {
    label: t('create.title'),
    icon: Plus,
    onPress: () => {
      navigation.navigate('CreateBazaar');
    },
  };

  return (
    <ListScreen
      layout={selectedBazaar ? 'stack' : 'tab'}
      title={t('list.title')}
      subtitle={query.data ? t('list.count', { count: query.data.length }) : null}
      actions={
        <IconButton
          icon={Settings}
          label={t('common:destinations.Settings')}
          onPress={() => {
            navigation.navigate('Settings');
          }}
        />
      }
      items={query.data}
      query={query}
      renderItem={(bazaar) => (
        <BazaarRow
          bazaar={bazaar}
          onReselect={() => {
            navigation.goBack();
          }}
        />
      )}
      emptyState={{
        icon: Store,
        title: t('list.empty.title'),
        message: t('list.empty.message'),
        action: createAction,
      }}
      addAction={createAction}
      footer={
        <AppButton
          label={t('join.title')}
          icon={Ticket}
          variant="secondary"
          onPress={() => {
            navigation.navigate('JoinBazaar');
          }}
        />
      }
    />
  );
}
