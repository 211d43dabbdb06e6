import {useNavigation} from '@react-navigation/native';
import {Notice} from '../components';
import {useSession} from '../utilities/SessionContext';

/** The flag on a patient's record. An admin can compare the two records; other staff can open the second one. */
export function DuplicateNotice({patientId, duplicateId}) {
  const navigation = useNavigation();
  const {isAdmin} = useSession();
  const action = isAdmin
    ? {label: 'Compare', onPress: () => navigation.navigate('CompareRecords', {patientId, duplicateId})}
    : {label: 'Open other', onPress: () => navigation.push('PatientRecord', {patientId: duplicateId})};
  return <Notice tone="warning" icon="account-multiple-outline" message="Possible duplicate record" action={action} />;
}
