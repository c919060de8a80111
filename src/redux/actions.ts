import { createAction } from '@reduxjs/toolkit';
import type { StoredState } from '../services/storage/state-repository';

export const stateRestored = createAction<StoredState>('app/stateRestored');

export const signedOut = createAction('app/signedOut');
