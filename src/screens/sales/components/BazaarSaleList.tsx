import ListFilter from 'lucide-react-native/icons/list-filter';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegisterList } from '../../../api/registers';
import { useSaleList } from '../../../api/sales';
import { IconButton, ListScreen, OptionSheet } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { joinCaption } from '../../../utils/text';
import { describeRevenue, getRegisterName } from '../../registers/register.view';
import { createSaleRecord } from '../sale.model';
import { SaleRow } from './SaleRow';

const ALL_REGISTERS = '';

interface BazaarSaleListProps {
  registerId: string | undefined;
  onSelectRegister: (registerId?: string) => void;
  toolbar: ReactNode;
}

/** The sales that the server has received from all registers, or from the one of `registerId`. */
export function BazaarSaleList({
  registerId,
  onSelectRegister,
  toolbar,
}: BazaarSaleListProps): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const formatter = useFormatter();
  const openTab = useOpenTab();
  const filterSheet = useDisclosure();
  const query = useSaleList(registerId);
  const registers = useRegisterList().data;
  const register = registers?.find(({ id }) => id === registerId);

  return (
    <ListScreen
      title={t('common:destinations.Sales')}
      subtitle={
        registers
          ? joinCaption(
              register ? getRegisterName(register) : t('scope.allRegisters'),
              describeRevenue(register ? [register] : registers, formatter),
            )
          : null
      }
      actions={
        registers && (
          <IconButton
            icon={ListFilter}
            label={t('filter')}
            color={register ? 'accent' : 'text'}
            onPress={filterSheet.onOpen}
          />
        )
      }
      toolbar={toolbar}
      items={query.data?.data}
      query={query}
      renderItem={(sale) => (
        <SaleRow sale={createSaleRecord(sale)} registerName={getRegisterName(sale)} />
      )}
      emptyState={{
        icon: ReceiptText,
        title: t('empty.title'),
        message: t('empty.allMessage'),
        action: {
          label: t('empty.action'),
          onPress: () => {
            openTab('Register');
          },
        },
      }}
      onClearFilters={registerId === undefined ? undefined : onSelectRegister}
    >
      <OptionSheet
        label={t('filter')}
        options={[
          { value: ALL_REGISTERS, label: t('scope.allRegisters') },
          ...(registers ?? []).map((option) => ({
            value: option.id,
            label: getRegisterName(option),
            description: describeRevenue([option], formatter),
          })),
        ]}
        value={registerId ?? ALL_REGISTERS}
        onChange={(value) => {
          onSelectRegister(value === ALL_REGISTERS ? undefined : value);
        }}
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.onClose}
      />
    </ListScreen>
  );
}
