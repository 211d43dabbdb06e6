import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useIsAppActive} from '../../utilities/useIsAppActive';
import {selectIsOffline} from '../connectionSlice';
import {addTagTypes, generatedApi} from '../generatedApi';
import {verifySession} from '../verifySession';
import {createInvalidationQueue} from './invalidationQueue';
import {openLiveConnection} from './liveConnection';

/** Invalidates what the server reports as changed. Returning to the foreground or online refetches on its own. */
export function LiveUpdates({apiUrl, token}) {
  const dispatch = useDispatch();
  const isAppActive = useIsAppActive();
  const isOffline = useSelector(selectIsOffline);

  useEffect(() => {
    if (!isAppActive || isOffline) {
      return undefined;
    }
    const queue = createInvalidationQueue((tags) => dispatch(generatedApi.util.invalidateTags(tags)));
    const closeConnection = openLiveConnection({
      apiUrl,
      token,
      // A newer server may name resources that this version of the app does not have.
      onChange: (resources) => queue.add(resources.filter((resource) => addTagTypes.includes(resource))),
      onReconnect: () => queue.add(addTagTypes),
      onUnauthorized: () => dispatch(verifySession()),
    });
    return () => {
      closeConnection();
      queue.cancel();
    };
  }, [apiUrl, token, isAppActive, isOffline, dispatch]);

  return null;
}
