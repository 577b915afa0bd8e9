import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '../../api/generated';
import { useItem, useUpdateItem } from '../../api/items';
import { AppText, FormScreen, FormSection, useAppForm } from '../../components';
import { PendingScreen } from '../../components/layout/PendingScreen';
import { useToast } from '../../context/ToastContext';
import { useBazaar } from '../../hooks/useBazaar';
import { useFormatter } from '../../hooks/useFormatter';
import type { StackScreenProps } from '../../types/navigation';
import { getChangedFields } from '../../utils/changedFields';
import { formatVendorCaption } from '../vendors/vendor.view';
import { ItemFormFields } from './components/ItemFormFields';
import { buildItemFields, createItemSchema, getItemFormValues } from './item.model';

export function ItemFormScreen({ route }: StackScreenProps<'ItemForm'>): ReactElement {
  const { t } = useTranslation('items');
  const query = useItem(route.params.itemId);

  if (!query.data) {
    return <PendingScreen title={t('form.title')} query={query} />;
  }
  return <ItemForm item={query.data} />;
}

function ItemForm({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const navigation = useNavigation();
  const { priceStepCents, useLabels } = useBazaar();
  const formatter = useFormatter();
  const { showToast } = useToast();
  const updateItem = useUpdateItem(item.id);
  const [defaultValues] = useState(() => getItemFormValues(item, formatter));
  const hasLabel = useLabels && item.status === 'labeled';

  function openLabels(): void {
    navigation.navigate('LabelPrint', { vendorId: item.vendorId, itemIds: [item.id] });
  }

  function closeForm({ status, description }: Item): void {
    if (hasLabel && status === 'registered') {
      const action = { label: t('form.print'), onPress: openLabels };
      showToast({ tone: 'warning', message: t('form.needsLabel', { description }), action });
    } else {
      showToast({ tone: 'success', message: t('form.saved', { description }) });
    }
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createItemSchema(priceStepCents, formatter, defaultValues.price),
    defaultValues,
    onSubmit: (values) =>
      updateItem.mutateAsync(
        getChangedFields(buildItemFields(defaultValues), buildItemFields(values)),
      ),
    onSuccess: closeForm,
    apiFields: { priceCents: 'price' },
  });

  return (
    <FormScreen
      title={t('form.title')}
      subtitle={formatVendorCaption({ number: item.vendorNumber, name: item.vendorName })}
      form={form}
    >
      <FormSection icon={Tag} title={t('form.section', { code: item.code })}>
        <ItemFormFields form={form} submitLabel={t('common:actions.save')} />
        {hasLabel && (
          <AppText variant="caption" color="secondary">
            {t('form.labelHint')}
          </AppText>
        )}
      </FormSection>
    </FormScreen>
  );
}
