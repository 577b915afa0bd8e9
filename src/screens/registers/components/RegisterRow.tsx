import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RegisterDetail } from '../../../api/generated';
import { Badge, Row } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRegister } from '../../../hooks/useRegister';
import { describeRevenue, getRegisterName, getRegisterStatus } from '../register.view';

interface RegisterRowProps {
  register: RegisterDetail;
  polledAt: number;
  onPress: () => void;
}

export function RegisterRow({ register, polledAt, onPress }: RegisterRowProps): ReactElement {
  const { t } = useTranslation('registers');
  const formatter = useFormatter();
  const isOwn = useRegister().registerId === register.id;
  const name = getRegisterName(register);
  const { isUnreachable, ...badgeProps } = getRegisterStatus(register, polledAt, formatter);

  return (
    <Row
      icon={isUnreachable ? WifiOff : Smartphone}
      tone={isOwn ? 'accent' : 'neutral'}
      title={isOwn ? t('ownName', { name }) : name}
      caption={describeRevenue([register], formatter)}
      badge={<Badge {...badgeProps} />}
      onPress={onPress}
    />
  );
}
