import { useMemo } from 'react';

import { useDevice } from '../context/DeviceContext';
import { setDraft } from '../storage/draftsSlice';
import { useAppSelector } from './useAppSelector';

interface DraftControl<Value> {
  draft: Value | undefined;
  saveDraft: (value: Value) => void;
  /** Passes the currently stored draft to `update`, which can be newer than the rendered one. */
  updateDraft: (update: (draft: Value | undefined) => Value) => void;
  clearDraft: () => void;
}

function parseDraft(json: string | undefined): unknown {
  return json === undefined ? undefined : JSON.parse(json);
}

/** Stores unsent form input as JSON. It outlasts a restart and an expired session. */
export function useDraft<Value>(key: string): DraftControl<Value> {
  const { store } = useDevice();
  const json = useAppSelector((state) => state.drafts.jsonByKey[key]);
  const draft = useMemo(() => parseDraft(json) as Value | undefined, [json]);

  const actions = useMemo((): Omit<DraftControl<Value>, 'draft'> => {
    function saveDraft(value: Value): void {
      store.dispatch(setDraft({ key, json: JSON.stringify(value) }));
    }
    return {
      saveDraft,
      updateDraft: (update): void => {
        saveDraft(update(parseDraft(store.getState().drafts.jsonByKey[key]) as Value | undefined));
      },
      clearDraft: (): void => {
        store.dispatch(setDraft({ key, json: undefined }));
      },
    };
  }, [store, key]);

  return { draft, ...actions };
}
