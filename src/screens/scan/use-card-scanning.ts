import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'react-redux';
import { useDependencies } from '../../hooks/use-dependencies';
import { useLatestLookup } from '../../hooks/use-latest-lookup';
import { useResidentNavigation } from '../../hooks/use-resident-navigation';
import { useSession } from '../../hooks/use-session';
import type { RootState } from '../../redux/root-reducer';
import { selectSettings } from '../../redux/slices/settings-slice';
import { toastDismissed, toastShown } from '../../redux/slices/toast-slice';
import { useStoreDispatch } from '../../redux/store-hooks';
import {
  createDecodeFilter,
  type DecodedCard,
} from '../../services/scan/decode-filter';
import { getResultHaptic } from './result-haptic';

// React Native provides this global but does not declare it.
declare const performance: { now(): number };

/** Rendering "Looking up" at once would delay the request, and flash on a fast network. */
const PROGRESS_DELAY_MS = 200;

/** After this long, a result could be mistaken for the next person's. */
const RESULT_DURATION_MS = 30_000;

export function useCardScanning(isActive: boolean) {
  const { playHaptic } = useDependencies();
  const { studentNumberPattern } = useSession().institution;
  const dispatch = useStoreDispatch();
  const store = useStore<RootState>();
  const { openScanRecord } = useResidentNavigation();
  const { latestLookup, startLookup, clearLatestLookup } =
    useLatestLookup(PROGRESS_DELAY_MS);
  const decodeFilter = useMemo(
    () => createDecodeFilter(studentNumberPattern),
    [studentNumberPattern],
  );

  const handleCameraStart = useCallback(
    () => decodeFilter.handleCameraStart(performance.now()),
    [decodeFilter],
  );

  // The first frames can arrive before the camera reports its start.
  useEffect(() => {
    if (isActive) {
      handleCameraStart();
    }
  }, [handleCameraStart, isActive]);

  useEffect(() => {
    if (!latestLookup) {
      return undefined;
    }
    const timer = setTimeout(clearLatestLookup, RESULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [clearLatestLookup, latestLookup]);

  async function scanCard(card: DecodedCard) {
    playHaptic('decode');
    dispatch(toastDismissed());
    const result = await startLookup({ ...card, kind: 'ScanLookup' });
    if (!result) {
      return;
    }

    const settings = selectSettings(store.getState());
    const haptic = getResultHaptic(
      result.residents,
      settings.assignedBuildingId,
    );
    if (haptic) {
      playHaptic(haptic);
    }
    if (
      result.record.state === 'Resolved' &&
      !settings.isContinuousScanEnabled
    ) {
      clearLatestLookup();
      openScanRecord(result.record, 'Scan');
    }
  }

  function handleDecode(rawValues: string[]) {
    const event =
      isActive && decodeFilter.processFrame(rawValues, performance.now());
    if (!event) {
      return;
    }
    if (event.type === 'card') {
      void scanCard(event.card);
      return;
    }
    dispatch(toastShown({ messageKey: event.type }));
    if (event.type !== 'duplicateCard' || !event.isLatestCard) {
      // The previous result belongs to someone else.
      clearLatestLookup();
      playHaptic('warning');
    }
  }

  return { latestLookup, handleCameraStart, handleDecode };
}
