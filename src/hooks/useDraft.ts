import { useMemo } from 'react';

import { useDevice } from '../context/DeviceContext';
import { setDraft } from '../storage/draftsSlice';
import { selectDraftJson } from '../storage/selectors';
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

/** Stores the user's unsent form input as JSON. It outlasts a restart and signing out. */
export function useDraft<Value>(key: string): DraftControl<Value> {
  const { store } = useDevice();
  const json = useAppSelector((state) => selectDraftJson(state, key));
  const userId = useAppSelector((state) => state.session.user?.id);
  const draft = useMemo(() => parseDraft(json) as Value | undefined, [json]);

  const actions = useMemo((): Omit<DraftControl<Value>, 'draft'> => {
    function storeJson(changedJson: string | undefined): void {
      if (userId) {
        store.dispatch(setDraft({ userId, key, json: changedJson }));
      }
    }
    function saveDraft(value: Value): void {
      storeJson(JSON.stringify(value));
    }
    return {
      saveDraft,
      updateDraft: (update): void => {
        saveDraft(
          update(parseDraft(userId && store.getState().drafts[userId]?.[key]) as Value | undefined),
        );
      },
      clearDraft: (): void => {
        storeJson(undefined);
      },
    };
  }, [store, userId, key]);

  return { draft, ...actions };
}
