import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { getErrorKind } from '../../api/apiError';
import type { ItemCounts, LabelLayout, LabelPreview } from '../../api/generated';
import { useItemCounts } from '../../api/items';
import { useLabelLayouts, useLabelPreview } from '../../api/labels';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { LabelRouteName, LabelSelection } from '../../types/catalogRoutes';
import type { StackScreenProps } from '../../types/navigation';
import { buildItemSelection, findLayout, resolveScope, type LabelScope } from './label.model';
import { useLabelPreferences } from './useLabelPreferences';

export interface LabelJob {
  counts: ItemCounts;
  scope: LabelScope;
  layouts: LabelLayout[];
  layout: LabelLayout;
  startIndex: number;
  preview: LabelPreview;
  /** `preview` still describes the previous selection or layout. */
  isPreviewStale: boolean;
  /** The selected items are those of the last PDF. */
  isRepeat: boolean;
  selectScope: (scope: LabelScope) => void;
  selectLayout: (layoutId: string) => void;
  setStartIndex: (startIndex: number) => void;
  /** Selects the previewed items by id, because generating the PDF takes them out of "New". */
  selectPreviewedItems: () => void;
}

interface LabelJobQuery {
  data: LabelJob | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function useLabelJob(routeName: LabelRouteName, selection: LabelSelection): LabelJobQuery {
  const navigation = useNavigation<StackScreenProps<'LabelPrint'>['navigation']>();
  const { layoutId, updatePreferences } = useLabelPreferences();
  const isOnline = useIsOnline();
  const [selectedScope, setSelectedScope] = useState<'new' | 'all'>();
  // Another Labels screen can change the layout, and an index is valid only for its own layout.
  const [start, setStart] = useState<{ layoutId: string; index: number }>();
  const [printedItemIds, setPrintedItemIds] = useState<string[]>();

  const countsQuery = useItemCounts(selection.vendorId);
  const layoutsQuery = useLabelLayouts();
  const { data: counts, refetch: refetchCounts } = countsQuery;
  const layouts = layoutsQuery.data ?? [];
  const layout = findLayout(layouts, layoutId);
  const startIndex = start && start.layoutId === layout?.id ? start.index : 0;
  const scope = counts && resolveScope(selection, selectedScope, counts);
  const previewQuery = useLabelPreview(
    layout && scope && { ...buildItemSelection(selection, scope), layoutId: layout.id, startIndex },
  );
  const preview = previewQuery.data;
  const error = countsQuery.error ?? layoutsQuery.error ?? previewQuery.error;
  const hasDeletedItem = scope === 'chosen' && getErrorKind(previewQuery.error) === 'notFound';

  useEffect(() => {
    if (hasDeletedItem) {
      navigation.setParams({ itemIds: undefined });
    }
  }, [hasDeletedItem, navigation]);

  // The connectivity status can be wrong, so a request decides whether the screen is usable.
  useEffect(() => {
    if (!isOnline) {
      void refetchCounts();
    }
  }, [isOnline, refetchCounts]);

  function refetch(): Promise<unknown> {
    const queries = [countsQuery, layoutsQuery, previewQuery].filter(({ isEnabled }) => isEnabled);
    return Promise.all(queries.map((query) => query.refetch()));
  }

  function selectScope(nextScope: LabelScope): void {
    if (nextScope === 'chosen') {
      navigation.navigate('LabelItemPicker', { ...selection, destination: routeName });
    } else {
      setSelectedScope(nextScope);
      navigation.setParams({ itemIds: undefined });
    }
  }

  function selectLayout(nextLayoutId: string): void {
    updatePreferences({ layoutId: nextLayoutId });
  }

  function selectPreviewedItems(): void {
    setPrintedItemIds(preview?.itemIds);
    navigation.setParams({ itemIds: preview?.itemIds });
  }

  if (error || !scope || !layout || !preview) {
    return { data: undefined, error, refetch };
  }
  const data: LabelJob = {
    counts,
    scope,
    layouts,
    layout,
    startIndex,
    preview,
    isPreviewStale: previewQuery.isPlaceholderData,
    isRepeat: scope === 'chosen' && selection.itemIds === printedItemIds,
    selectScope,
    selectLayout,
    setStartIndex: (index) => {
      setStart({ layoutId: layout.id, index });
    },
    selectPreviewedItems,
  };
  return { data, error, refetch };
}
