import { useEffect, useMemo, useReducer } from 'react';

import { useDevice } from '../context/DeviceContext';
import { selectRegisterName } from '../storage/selectors';
import { createRegisterActions, type RegisterActions } from '../sync/registerActions';
import { selectSellingBlock } from '../sync/sellingBlock';
import type { SellingBlock } from '../sync/types';
import { useAppSelector } from './useAppSelector';
import { useBazaarId } from './useBazaar';

const START_TIME_CHECK_INTERVAL_MS = 5000;

interface RegisterControl extends RegisterActions {
  registerId: string | null;
  registerName: string;
  sellingBlock: SellingBlock | null;
  floatCents: number | null;
  countedCents: number | null;
}

function useSellingBlock(bazaarId: string): SellingBlock | null {
  const { clock } = useDevice();
  const [checkCount, repeatCheck] = useReducer((count: number) => count + 1, 0);
  const sellingBlock = useAppSelector((state) => selectSellingBlock(state, bazaarId, clock.now()));

  // Offline, this block ends at `startsAt` with no change to the store.
  useEffect(
    () =>
      sellingBlock === 'bazaarNotOpen'
        ? clock.startTimer(repeatCheck, START_TIME_CHECK_INTERVAL_MS)
        : undefined,
    [clock, sellingBlock, checkCount],
  );
  return sellingBlock;
}

export function useRegister(): RegisterControl {
  const device = useDevice();
  const bazaarId = useBazaarId();
  const actions = useMemo(() => createRegisterActions(device, bazaarId), [device, bazaarId]);
  return {
    ...actions,
    registerId: useAppSelector((state) => state.registers[bazaarId]?.id ?? null),
    registerName: useAppSelector((state) =>
      selectRegisterName(state, device.deviceInfo.suggestedName),
    ),
    sellingBlock: useSellingBlock(bazaarId),
    floatCents: useAppSelector((state) => state.registers[bazaarId]?.floatCents ?? null),
    countedCents: useAppSelector((state) => state.registers[bazaarId]?.countedCents ?? null),
  };
}
