import { extractDigits, MAX_STUDENT_NUMBER_LENGTH } from '@foyer/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLatestLookup } from '../../hooks/use-latest-lookup';
import { useResidentNavigation } from '../../hooks/use-resident-navigation';
import { scansRemoved, selectScanRecord } from '../../redux/slices/scans-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store-hooks';
import { retryLookup } from '../../redux/thunks/lookups';

type NumberError = 'digitsRequired' | 'numberTooLong';

function validateNumber(studentNumber: string): NumberError | undefined {
  if (studentNumber === '') {
    return 'digitsRequired';
  }
  return studentNumber.length > MAX_STUDENT_NUMBER_LENGTH
    ? 'numberTooLong'
    : undefined;
}

export function useNumberSearch() {
  const dispatch = useStoreDispatch();
  const { openResident } = useResidentNavigation();
  const { latestLookup, startLookup, clearLatestLookup } = useLatestLookup();
  const [validationError, setValidationError] = useState<NumberError>();
  const storedRecord = useStoreSelector(state =>
    selectScanRecord(state, latestLookup?.recordId),
  );

  async function submitSearch(text: string) {
    const studentNumber = extractDigits(text);
    const error = validateNumber(studentNumber);
    setValidationError(error);
    if (error) {
      return;
    }

    Keyboard.dismiss();
    if (storedRecord?.state === 'Pending') {
      await dispatch(retryLookup(storedRecord));
      return;
    }
    // Pasted text can hold more than a number, so only its digits are stored.
    const result = await startLookup({
      kind: 'NumberSearch',
      rawValue: studentNumber,
      studentNumber,
    });
    if (!result || result.record.state === 'Pending') {
      return;
    }
    // A typed number needs a row in Recent only when its result cannot be shown here.
    dispatch(scansRemoved([result.record.id]));
    const [resident] = result.residents;
    if (resident && result.residents.length === 1) {
      openResident(resident);
    }
  }

  function resetSearch() {
    setValidationError(undefined);
    clearLatestLookup();
  }

  const settledRecord = latestLookup?.settledRecord;
  const wasQueued = settledRecord?.state === 'Pending';
  return {
    record: wasQueued ? storedRecord : settledRecord,
    isRunning: latestLookup !== null && !settledRecord,
    validationError,
    submitSearch,
    resetSearch,
  };
}
