import {useState} from 'react';
import {combineQueries} from '../api/combineQueries';
import {useGetPatientQuery, useListOptometristsQuery, useListServicesQuery} from '../api/generatedApi';
import {EmptyState, QueryState, Screen, SkeletonCard, Text} from '../components';
import {PatientSearch} from '../patients/PatientSearch';
import {formatDateTime} from '../utilities/DateTime';
import {joinDetails} from '../utilities/Formatting';
import {useSession} from '../utilities/SessionContext';
import {StaffBookingForm} from './StaffBookingForm';

const TITLE = 'Book a visit';

const getActiveRows = (query) => query.currentData?.results.filter(({active}) => active);

/** Every parameter is optional: `patientId`, `optometristId`, `serviceId`, and `startAt` or a `date` to open on. */
export function StaffBookingScreen({navigation, route}) {
  const {timeZone, member, isAdmin} = useSession();
  const {patientId, optometristId = isAdmin ? undefined : member.optometristId, ...initial} = route.params ?? {};
  const servicesQuery = useListServicesQuery();
  const optometristsQuery = useListOptometristsQuery();
  const patientQuery = useGetPatientQuery({patientId}, {skip: !patientId});
  const [selectedPatient, setSelectedPatient] = useState(null);
  const patient = selectedPatient ?? patientQuery.currentData;
  const services = getActiveRows(servicesQuery);
  const optometrists = getActiveRows(optometristsQuery);

  if (services?.length === 0 || optometrists?.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="glasses"
          title="Nothing to book yet"
          message="The practice needs an active service and an optometrist who offers it."
          action={
            isAdmin && {label: 'Set up the practice', onPress: () => navigation.popTo('Tabs', {screen: 'PracticeTab'})}
          }
        />
      </Screen>
    );
  }
  if (!patient && !patientId) {
    const optometristName = optometrists?.find(({id}) => id === optometristId)?.displayName;
    const context = initial.startAt && joinDetails(formatDateTime(initial.startAt, timeZone), optometristName);
    return (
      <Screen title={TITLE} scroll={false} header={context && <Text color="textSecondary">{context}</Text>}>
        <PatientSearch autoFocus onSelect={setSelectedPatient} />
      </Screen>
    );
  }
  if (!patient || !services || !optometrists) {
    return (
      <Screen title={TITLE}>
        <QueryState
          query={combineQueries([servicesQuery, optometristsQuery, ...(patient ? [] : [patientQuery])])}
          skeleton={<SkeletonCard />}
        />
      </Screen>
    );
  }
  return (
    <StaffBookingForm
      title={TITLE}
      {...{patient, services, optometrists}}
      onChangePatient={setSelectedPatient}
      initial={{...initial, optometristId}}
    />
  );
}
