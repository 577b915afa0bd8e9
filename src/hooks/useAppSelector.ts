import { useSelector } from 'react-redux';

import type { RootState } from '../storage/store';

export const useAppSelector = useSelector.withTypes<RootState>();
