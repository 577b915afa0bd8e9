import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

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
  previewControl: { isLoading, errorMessage, clearError, previewFile, previewText },
  pastedText,
  onChangePastedText,
  ...headerProps
}: ImportSourceStepProps): ReactElement {
  const { t } = useTranslation('import');
  const shareExport = useShareExport();
  const { kind } = target;
  const hasPastedText = pastedText.trim() !== '';
  useDiscardPrompt(hasPastedText);

  const fileAction = { label: t('source.chooseFile'), icon: FileUp, onPress: previewFile };
  const pasteAction = {
    label: t('source.previewRows'),
    onPress: (): void => {
      Keyboard.dismiss();
      previewText(pastedText);
    },
  };
  const footer = (
    <>
      {errorMessage !== undefined && (
        <Banner tone="error" title={errorMessage} onDismiss={clearError} />
      )}
      <AppButton isLoading={isLoading} {...(hasPastedText ? pasteAction : fileAction)} />
    </>
  );

  return (
    <StackScreen footer={footer} {...headerProps}>
      <FormSection icon={FileSpreadsheet} title={t('source.fileTitle')}>
        <AppText color="secondary">{t('source.fileMessage')}</AppText>
        <ColumnList target={target} />
        {hasPastedText && <AppButton variant="secondary" {...fileAction} />}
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
