import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type englishCatalog from '../../i18n/locales/en.json';
import { signedOut } from '../actions';

export interface Toast {
  messageKey: keyof typeof englishCatalog.toast;
  studentNumber?: string;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_toast, action: PayloadAction<Toast>) => action.payload,
    toastDismissed: () => null,
  },
  extraReducers: builder => builder.addCase(signedOut, () => null),
  selectors: { selectToast: toast => toast },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
