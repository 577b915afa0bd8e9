import { createAction } from '@reduxjs/toolkit';

import type { User } from '../api/generated';
import type { RecordedSale } from './types';

// Each of these actions changes several slices, which one storage write then stores together.

export const startSession = createAction<User>('startSession');
/** Stops the registers while the session can still report that to the server. */
export const beginSignOut = createAction('beginSignOut');
export const endSession = createAction('endSession');

/** Moves the cart into the queue. The sale is not uploaded before `confirmSale`. */
export const recordSale = createAction<RecordedSale>('recordSale');
/** Undoes `recordSale` after a failed storage write. */
export const revertSale = createAction<RecordedSale>('revertSale');
