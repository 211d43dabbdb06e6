import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {EmptyState, Screen} from '../components';
import {useSession} from '../utilities/SessionContext';
import {useDependant, usePatientId} from '../utilities/usePatientId';
import {PatientSwitch} from './PatientSwitch';

/** The Screen of a patient's tab, with the switch between people. `requiresCareAccess` covers all its content. */
export function PatientScreen({requiresCareAccess, showsUnreadCounts, header, children, ...screenProps}) {
  const navigation = useNavigation();
  const {dependants, practice} = useSession();
  const patientId = usePatientId();
  const dependant = useDependant(patientId);
  const patientSwitch = dependants.length > 0 && <PatientSwitch showsUnreadCounts={showsUnreadCounts} />;
  const {title, eyebrow} = screenProps;

  if (!patientId) {
    return (
      <Screen large title={title} eyebrow={eyebrow}>
        <EmptyState
          icon="account-multiple-outline"
          title="Nobody on your account"
          message="Enter a code from the practice to book and see visits."
          action={{label: 'Open Family', onPress: () => navigation.navigate('Family')}}
        />
      </Screen>
    );
  }
  if (requiresCareAccess && dependant && !dependant.canReadCare) {
    return (
      <Screen large title={title} eyebrow={eyebrow} header={patientSwitch}>
        <EmptyState
          icon="lock-outline"
          title="Not shared with you"
          message={`Ask ${practice.name} if you need to read ${dependant.fullName}’s plans, prescriptions and history.`}
        />
      </Screen>
    );
  }
  return (
    <Screen
      large
      {...screenProps}
      header={
        (patientSwitch || header) && (
          <>
            {patientSwitch}
            {header}
          </>
        )
      }
    >
      <Fragment key={patientId}>{children}</Fragment>
    </Screen>
  );
}
