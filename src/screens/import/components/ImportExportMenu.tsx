import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareExport } from '../../../api/fileSharing';
import { IconButton, ProgressBar, Row, RowGroup, Sheet } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { ImportTarget } from '../../../types/catalogRoutes';
import { canAddVendors, canEditItems, hasIntakeRole } from '../../items/intakeAccess';

export function ImportExportMenu({ kind, vendorId }: ImportTarget): ReactElement | null {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const bazaar = useBazaar();
  const shareExport = useShareExport();
  const { isOpen, onOpen, onClose } = useDisclosure();
  const canImport = kind === 'vendors' ? canAddVendors(bazaar) : canEditItems(bazaar);

  if (!hasIntakeRole(bazaar)) {
    return null;
  }
  return (
    <>
      <IconButton icon={FileSpreadsheet} label={t('menu.title')} onPress={onOpen} />
      <Sheet isOpen={isOpen} onClose={onClose} title={t('menu.title')}>
        <RowGroup>
          {canImport && (
            <Row
              icon={FileUp}
              title={t(`${kind}.title`)}
              caption={t('menu.importCaption')}
              onPress={() => {
                onClose();
                navigation.navigate('Import', { kind, vendorId });
              }}
            />
          )}
          <Row
            icon={Download}
            tone="info"
            title={t(`${kind}.export`)}
            caption={t('menu.exportCaption')}
            isDisabled={shareExport.isPending}
            onPress={() => {
              shareExport.mutate(
                { name: kind, fileName: t(`${kind}.fileName`) },
                { onSuccess: onClose },
              );
            }}
          />
        </RowGroup>
        {shareExport.isPending && <ProgressBar label={t(`${kind}.export`)} />}
      </Sheet>
    </>
  );
}
