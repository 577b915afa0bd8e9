import { useCallback, useMemo } from 'react';

import { useDevice } from '../context/DeviceContext';
import { setDraft } from '../storage/draftsSlice';
import { useAppSelector } from './useAppSelector';

interface DraftControl<Value> {
  draft: Value | undefined;
  saveDraft: (value: Value) => void;
  clearDraft: () => void;
}

/** Stores unsent form input as JSON. It outlasts a restart and an expired session. */
export function useDraft<Value>(key: string): DraftControl<Value> {
  const { store } = useDevice();
  const json = useAppSelector((state) => state.drafts.jsonByKey[key]);
  return {
    draft: useMemo(() => (json === undefined ? undefined : (JSON.parse(json) as Value)), [json]),
    saveDraft: useCallback((value) => { store.dispatch(setDraft({ key, json: JSON.stringify(value) })); }, [store, key]),
    clearDraft: useCallback(() => { store.dispatch(setDraft({ key, json: undefined })); }, [store, key]),
  };
}
