import { millisecondsInMinute } from 'date-fns/constants';
import { getRemainingDelay } from '../../services/queue/retry-schedule';
import { selectPendingRecords } from '../slices/scans-slice';
import { selectActiveSession } from '../slices/session-slice';
import type { Thunk } from '../thunk-types';
import { runLookupJob, showLateResultToast } from './lookup-job';
import { purgeExpiredScans } from './recent-scans';
import { checkSessionExpiry } from './requests';

/** Bounds how late a purge, a session expiry or a clock change is noticed. */
const MAX_IDLE_DURATION_MS = millisecondsInMinute;

type JobSelection = 'all' | 'due';

function runQueuePass(selection: JobSelection): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(purgeExpiredScans());
    dispatch(checkSessionExpiry());
    for (const { id, job } of selectPendingRecords(getState())) {
      const isSelected =
        selection === 'all' || getRemainingDelay(job, Date.now()) === 0;
      if (isSelected && selectActiveSession(getState())) {
        const result = await dispatch(runLookupJob(id));
        if (result) {
          dispatch(showLateResultToast(result));
        }
      }
    }
    dispatch(scheduleQueuePass());
  };
}

/** Runs waiting jobs one at a time in creation order, after any pass in progress. */
export function processQueue(selection: JobSelection): Thunk<Promise<void>> {
  return (dispatch, _getState, context) => {
    context.lastQueuePass = context.lastQueuePass.then(() =>
      dispatch(runQueuePass(selection)),
    );
    return context.lastQueuePass;
  };
}

export function scheduleQueuePass(): Thunk {
  return (dispatch, getState, context) => {
    const runnableRecords = selectActiveSession(getState())
      ? selectPendingRecords(getState())
      : [];
    const delaysMs = runnableRecords
      .filter(({ id }) => !context.runningRecordIds.has(id))
      .map(({ job }) => getRemainingDelay(job, Date.now()));

    clearTimeout(context.queueTimer);
    context.queueTimer = setTimeout(
      () => dispatch(processQueue('due')),
      Math.min(MAX_IDLE_DURATION_MS, ...delaysMs),
    );
  };
}
