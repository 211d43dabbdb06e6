import {useListOptometristsQuery} from '../../api/generatedApi';
import {Avatar} from '../../components';
import {useSession} from '../../utilities/SessionContext';

/** An Avatar with the profile's photo, if it has one. Every instance shares one request for the profiles. */
export function OptometristAvatar({optometristId, ...props}) {
  const {getAuthenticatedSource} = useSession();
  const {photoId} = useListOptometristsQuery(undefined, {
    refetchOnMountOrArgChange: false,
    selectFromResult: ({currentData}) => ({
      photoId: currentData?.results.find(({id}) => id === optometristId)?.photoId,
    }),
  });
  const source = photoId ? getAuthenticatedSource(`/optometrists/${optometristId}/photo/${photoId}`) : undefined;
  return <Avatar source={source} {...props} />;
}
