import { createContext, useContext, useEffect, useState } from 'react';
import type { Dispatch, ReactElement, ReactNode, SetStateAction } from 'react';
import { Portal } from 'react-native-paper';

import { ModalBackground } from './ModalBackground';

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders the sheets of `children` above them. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <Portal.Host>
        <ModalBackground isModalOpen={openCount > 0}>{children}</ModalBackground>
      </Portal.Host>
    </SetOpenCountContext>
  );
}

/** Counts the calling component as an open sheet of its `SheetHost` while it is mounted. */
export function useSheetRegistration(): void {
  const setOpenCount = useContext(SetOpenCountContext);
  useEffect(() => {
    setOpenCount?.((openCount) => openCount + 1);
    return (): void => {
      setOpenCount?.((openCount) => openCount - 1);
    };
  }, [setOpenCount]);
}
