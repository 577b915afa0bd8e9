import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareExport } from '../../../api/fileSharing';
import {
  AppButton,
  AppInput,
  AppText,
  Banner,
  FormSection,
  StackScreen,
  useDiscardPrompt,
} from '../../../components';
import type { ImportTarget } from '../../../types/catalogRoutes';
import type { ImportPreviewControl } from '../useImportPreview';
import { ColumnList } from './ColumnList';

interface ImportSourceStepProps {
  title: string;
  subtitle: string;
  target: ImportTarget;
  previewControl: ImportPreviewControl;
  pastedText: string;
  onChangePastedText: (text: string) => void;
}

export function ImportSourceStep({
  target,
  previewControl: { isLoading, errorMessage, previewFile, previewText },
  pastedText,
  onChangePastedText,
  ...headerProps
}: ImportSourceStepProps): ReactElement {
  const { t } = useTranslation('import');
  const shareExport = useShareExport();
  const { kind } = target;
  const hasPastedText = pastedText.trim() !== '';
  useDiscardPrompt(hasPastedText);

  const footer = (
    <>
      {errorMessage !== undefined && <Banner tone="error" title={errorMessage} />}
      <AppButton
        label={t('source.chooseFile')}
        icon={FileUp}
        variant={hasPastedText ? 'text' : 'primary'}
        isLoading={isLoading && !hasPastedText}
        onPress={previewFile}
      />
      {hasPastedText && (
        <AppButton
          label={t('source.previewRows')}
          isLoading={isLoading}
          onPress={() => {
            previewText(pastedText);
          }}
        />
      )}
    </>
  );

  return (
    <StackScreen footer={footer} {...headerProps}>
      <FormSection icon={FileSpreadsheet} title={t('source.fileTitle')}>
        <AppText color="secondary">{t('source.fileMessage')}</AppText>
        <ColumnList target={target} />
        <AppButton
          label={t('source.template')}
          icon={Download}
          variant="secondary"
          isLoading={shareExport.isPending}
          onPress={() => {
            shareExport.mutate({ name: `${kind}-template`, fileName: t(`${kind}.template`) });
          }}
        />
      </FormSection>
      <FormSection icon={ClipboardPaste} title={t('source.pasteTitle')}>
        <AppInput
          label={t('source.pastedRows')}
          placeholder={t('source.pastePlaceholder')}
          value={pastedText}
          onChangeText={onChangePastedText}
          multiline
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </FormSection>
    </StackScreen>
  );
}
