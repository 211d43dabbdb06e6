import {useListOptometristsQuery} from '../api/generatedApi';

/** Returns whether another active optometrist could take a visit of `optometristId`. True until the list has loaded. */
export function useHasColleague(optometristId) {
  const optometrists = useListOptometristsQuery().currentData?.results;
  return optometrists?.some(({id, active}) => active && id !== optometristId) ?? true;
}
