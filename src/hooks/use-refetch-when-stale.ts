import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

const MAX_DATA_AGE_MS = millisecondsInMinute;

export interface RefetchableQuery {
  fulfilledTimeStamp?: number;
  refetch(): unknown;
}

/** A tab stays mounted for a whole shift, so its data is loaded again when the user returns to it. */
export function useRefetchWhenStale({
  fulfilledTimeStamp,
  refetch,
}: RefetchableQuery) {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (
          fulfilledTimeStamp &&
          Date.now() - fulfilledTimeStamp > MAX_DATA_AGE_MS
        ) {
          refetch();
        }
      }),
    [fulfilledTimeStamp, navigation, refetch],
  );
}
