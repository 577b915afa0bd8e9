import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bazaar } from '../../../api/generated';
import { Row, StatusBadge } from '../../../components';
import { useBazaarSelection } from '../../../hooks/useBazaarSelection';
import { useFormatterFor } from '../../../hooks/useFormatter';
import { joinCaption } from '../../../utils/text';
import { bazaarTypeIcons } from '../bazaar.view';

interface BazaarRowProps {
  bazaar: Bazaar;
  /** Called instead of switching when this bazaar is already the selected one. */
  onReselect: () => void;
}

export function BazaarRow({ bazaar, onReselect }: BazaarRowProps): ReactElement {
  const { t } = useTranslation(['common', 'bazaars']);
  const { selectedBazaar, selectBazaar } = useBazaarSelection();
  const { formatDate } = useFormatterFor(bazaar);
  const isSelected = selectedBazaar?.id === bazaar.id;

  return (
    <Row
      icon={bazaarTypeIcons[bazaar.type]}
      title={bazaar.name}
      caption={joinCaption(
        formatDate(bazaar.startsAt),
        t(`roles.${bazaar.role}`),
        isSelected && t('bazaars:list.current'),
      )}
      badge={<StatusBadge status={bazaar.status} />}
      isHighlighted={isSelected}
      onPress={() => {
        if (isSelected) {
          onReselect();
        } else {
          selectBazaar(bazaar);
        }
      }}
    />
  );
}
