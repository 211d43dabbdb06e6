import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';

/** Refetches `query`, the result of a query hook, each time its screen regains focus. */
export function useRefetchOnFocus({refetch, isUninitialized, isFetching}) {
  const navigation = useContext(NavigationContext);
  const canRefetch = !isUninitialized && !isFetching;

  useEffect(
    () => (canRefetch ? navigation.addListener('focus', () => refetch()) : undefined),
    [navigation, canRefetch, refetch],
  );
}
