import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { MAX_DATA_AGE_SECONDS } from '../redux/backend-queries';

const MAX_DATA_AGE_MS = MAX_DATA_AGE_SECONDS * 1000;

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
