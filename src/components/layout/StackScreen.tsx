import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../common/IconButton';
import { ScreenFrame, type ScreenBodyProps } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export function StackScreen({
  title,
  subtitle,
  actions,
  ...bodyProps
}: ScreenHeaderProps & ScreenBodyProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backButton = (
    <IconButton
      icon={ChevronLeft}
      label={t('actions.back')}
      onPress={() => {
        navigation.goBack();
      }}
    />
  );

  return (
    <ScreenFrame
      header={
        <ScreenHeader title={title} subtitle={subtitle} actions={actions} backButton={backButton} />
      }
      {...bodyProps}
    />
  );
}
