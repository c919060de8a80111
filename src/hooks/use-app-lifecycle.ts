import { setupListeners } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStoreDispatch } from '../redux/store-hooks';
import {
  handleConnectivityChange,
  handleForegroundChange,
  restoreAndProcessQueue,
} from '../redux/thunks/lifecycle';
import { useDependencies } from './use-dependencies';

/** Starts the store, and connects it to connectivity, foreground and background events. */
export function useAppLifecycle() {
  const { backgroundScheduler, connectivity, display } = useDependencies();
  const dispatch = useStoreDispatch();

  useEffect(() => {
    void display.enableScreenPrivacy();
    void backgroundScheduler.scheduleTask(() =>
      dispatch(restoreAndProcessQueue()),
    );
    // iOS also starts the app in the background, to run the background task.
    dispatch(handleForegroundChange(AppState.currentState !== 'background'));

    return setupListeners(dispatch, (_dispatch, { onFocus, onOnline }) => {
      const appStateSubscription = AppState.addEventListener(
        'change',
        status => {
          dispatch(handleForegroundChange(status === 'active'));
          if (status === 'active') {
            dispatch(onFocus());
          }
        },
      );
      const unsubscribeConnectivity = connectivity.subscribe(isConnected => {
        dispatch(handleConnectivityChange(isConnected));
        if (isConnected) {
          dispatch(onOnline());
        }
      });
      return () => {
        appStateSubscription.remove();
        unsubscribeConnectivity();
      };
    });
  }, [backgroundScheduler, connectivity, dispatch, display]);
}
