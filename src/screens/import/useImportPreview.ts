import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { ImportResult } from '../../api/generated';
import { useImport, type ImportRequest } from '../../api/imports';
import { useServices } from '../../context/ServicesContext';
import type { ImportTarget } from '../../types/catalogRoutes';
import { MAX_IMPORT_BYTES } from './import.model';
import { getFileErrorMessage } from './import.view';

export interface ImportPreview {
  sourceName: string;
  /** The import repeats this request, so it adds exactly what `result` shows. */
  request: ImportRequest;
  result: ImportResult;
}

export interface ImportPreviewControl {
  preview: ImportPreview | undefined;
  isLoading: boolean;
  errorMessage: string | undefined;
  clearError: () => void;
  previewFile: () => void;
  previewText: (text: string) => void;
  reloadPreview: (preview: ImportPreview, skipDuplicates: boolean) => void;
  clearPreview: () => void;
}

export function useImportPreview(target: ImportTarget): ImportPreviewControl {
  const { t } = useTranslation(['import', 'errors']);
  const { filePicker } = useServices();
  const dryRun = useImport(target, { dryRun: true });
  const [preview, setPreview] = useState<ImportPreview>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function clearError(): void {
    setErrorMessage(undefined);
  }

  function showFileError(error: unknown): void {
    setErrorMessage(getFileErrorMessage(error));
  }

  function loadPreview(sourceName: string, request: ImportRequest): void {
    clearError();
    dryRun.mutate(request, {
      onSuccess: (result) => {
        setPreview({ sourceName, request, result });
      },
      onError: showFileError,
    });
  }

  function previewBytes(sourceName: string, bytes: Uint8Array): void {
    loadPreview(sourceName, { importId: createUuid(), bytes, skipDuplicates: true });
  }

  async function pickFile(): Promise<void> {
    const file = await filePicker.pickFile();
    if (file && file.sizeBytes > MAX_IMPORT_BYTES) {
      setErrorMessage(t('errors:codes.file_too_large'));
    } else if (file) {
      previewBytes(file.name, await file.readBytes());
    }
  }

  return {
    preview,
    isLoading: dryRun.isPending,
    errorMessage,
    clearError,
    previewFile: (): void => {
      pickFile().catch(showFileError);
    },
    previewText: (text): void => {
      previewBytes(t('source.pastedRows'), new TextEncoder().encode(text));
    },
    reloadPreview: ({ sourceName, request }, skipDuplicates): void => {
      loadPreview(sourceName, { ...request, skipDuplicates });
    },
    clearPreview: (): void => {
      dryRun.reset();
      setPreview(undefined);
    },
  };
}
