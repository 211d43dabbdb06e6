import {useNavigation} from '@react-navigation/native';
import {Notice} from '../components';
import {useSession} from '../utilities/SessionContext';

const PRACTICE_REMEDY = {route: 'PracticeSettings', location: 'in the practice details'};

/** Names what stands in the way of a prescription, and leads an admin to the screen that fixes it. */
export function ObstacleNotices({obstacles}) {
  const navigation = useNavigation();
  const {isAdmin, member} = useSession();
  const remediesByCode = {
    no_license_number: {
      route: 'OptometristForm',
      params: {optometristId: member.optometristId},
      location: 'to your profile, under Optometrists',
    },
    no_practice_address: PRACTICE_REMEDY,
    no_practice_phone: PRACTICE_REMEDY,
  };

  return obstacles.map(({code, message}) => {
    const remedy = remediesByCode[code];
    if (!remedy) {
      return <Notice key={code} tone="warning" message={message} />;
    }
    return (
      <Notice
        key={code}
        tone="warning"
        title={message}
        message={isAdmin ? 'A prescription has to show it.' : `Ask your practice’s admin to add it ${remedy.location}.`}
        action={isAdmin && {label: 'Add it', onPress: () => navigation.navigate(remedy.route, remedy.params)}}
      />
    );
  });
}
