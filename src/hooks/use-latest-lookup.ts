import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../redux/root-reducer';
import { selectIsForeground } from '../redux/slices/device-slice';
import { useStoreDispatch } from '../redux/store-hooks';
import {
  showLateResultToast,
  type LookupResult,
} from '../redux/thunks/lookup-job';
import { enqueueLookup, runLookupNow } from '../redux/thunks/lookups';
import type { Scan, ScanRecord } from '../services/storage/stored-schemas';
import { useSession } from './use-session';

export interface LatestLookup {
  recordId: string;
  /** The record after its first lookup; absent while that lookup runs. */
  settledRecord?: ScanRecord;
}

/**
 * Starts number lookups for one screen, and decides which result that screen may
 * present. A running lookup is reported after `progressDelayMs`.
 */
export function useLatestLookup(progressDelayMs = 0) {
  const dispatch = useStoreDispatch();
  const store = useStore<RootState>();
  const navigation = useNavigation();
  const institutionId = useSession().institution.id;
  const [latestLookup, setLatestLookup] = useState<LatestLookup | null>(null);
  const latestRecordId = useRef<string>(null);
  const progressTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const clearLatestLookup = useCallback(() => {
    clearTimeout(progressTimer.current);
    latestRecordId.current = null;
    setLatestLookup(null);
  }, []);

  useEffect(() => clearLatestLookup, [clearLatestLookup]);

  /** Returns null when the lookup was superseded or the user has left; a toast then reports its result. */
  async function startLookup(
    input: Pick<Scan, 'kind' | 'rawValue' | 'studentNumber'>,
  ): Promise<LookupResult | null> {
    clearLatestLookup();
    const recordId = dispatch(enqueueLookup({ ...input, institutionId }));
    latestRecordId.current = recordId;
    progressTimer.current = setTimeout(
      () => setLatestLookup({ recordId }),
      progressDelayMs,
    );

    const result = await dispatch(runLookupNow(recordId));
    if (latestRecordId.current === recordId) {
      clearLatestLookup();
      if (navigation.isFocused() && selectIsForeground(store.getState())) {
        setLatestLookup(result && { recordId, settledRecord: result.record });
        return result;
      }
    }
    if (result) {
      dispatch(showLateResultToast(result));
    }
    return null;
  }

  return { latestLookup, startLookup, clearLatestLookup };
}
