import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, SectionHeader, TextField, type AppForm } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import type { ItemEntryValues } from '../itemEntry.model';
import { ItemFormFields } from './ItemFormFields';

interface EntryFieldsProps {
  form: AppForm<ItemEntryValues>;
  /** The vendor's items that count towards `maxItemsPerVendor`. */
  itemCount: number;
}

export function EntryFields({ form, itemCount: count }: EntryFieldsProps): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const max = useBazaar().maxItemsPerVendor;

  if (max !== undefined && count >= max) {
    return (
      <Banner
        tone="info"
        title={t('entry.limitTitle')}
        message={t('entry.limit', { count: max })}
      />
    );
  }
  return (
    <>
      <ItemFormFields
        form={form}
        submitLabel={t('entry.submit')}
        autoFocus
        quantityField={
          <TextField
            control={form.control}
            name="quantity"
            label={t('fields.quantity')}
            kind="integer"
            selectTextOnFocus
            inputAccessoryViewButtonLabel={t('entry.submit')}
            onNext={form.submitForm}
          />
        }
      />
      {count > 0 && (
        <SectionHeader
          variant="overline"
          title={
            max === undefined
              ? t('common:counts.items', { count })
              : t('entry.countOfMax', { itemCount: count, max })
          }
        />
      )}
    </>
  );
}
