import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {combineQueries} from '../api/combineQueries';
import {useGetAppointmentQuery, useListOptometristsQuery, useUpdateAppointmentMutation} from '../api/generatedApi';
import {useFirstSlotsQuery} from '../booking/useSlotPicker';
import {
  Avatar,
  FormScreen,
  ListRow,
  QueryScreen,
  RowGroup,
  SelectField,
  Text,
  useSchemaForm,
  useSnackbar,
  useSubmit,
} from '../components';
import {formatDateTime, getDateInZone} from '../utilities/DateTime';
import {useSession} from '../utilities/SessionContext';
import {getOptometristOptions, moveSchema} from './bookingOptions';
import {useVisitSubmission} from './useAppointmentChanges';
import {useVisitTime} from './useVisitTime';
import {VisitTimePicker, VisitTimeSummary} from './VisitTimePicker';

const TITLE = 'Move visit';

function MoveForm({appointment, optometrists}) {
  const navigation = useNavigation();
  const {timeZone} = useSession();
  const showSnackbar = useSnackbar();
  const [updateAppointment] = useUpdateAppointmentMutation();
  const submitVisit = useVisitSubmission();
  const {id: appointmentId, serviceId} = appointment;
  const form = useSchemaForm(moveSchema, {optometristId: appointment.optometristId});
  const optometristId = useWatch({control: form.control, name: 'optometristId'});
  // Fixed, so that the picker does not start over when the move itself is refetched.
  const [fromDate] = useState(() => getDateInZone(appointment.startAt, timeZone));
  const visitTime = useVisitTime({serviceId, optometristId, excludeAppointmentId: appointmentId, fromDate});

  async function moveVisit(values) {
    const changes = {startAt: visitTime.startAt, ...values};
    const result = await submitVisit((extraFields) =>
      updateAppointment({appointmentId, patchedAppointmentChangeRequest: {...changes, ...extraFields}}),
    );
    return visitTime.explainRefusal(result);
  }

  const submit = useSubmit(form, moveVisit, {
    onSuccess: ({startAt, optometristName}) => {
      showSnackbar(`Moved to ${formatDateTime(startAt, timeZone)} with ${optometristName}`);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={TITLE}
      form={form}
      onSubmit={submit}
      submitLabel="Move visit"
      submitProps={{disabled: !visitTime.startAt}}
      confirmDiscard={false}
      footer={<VisitTimeSummary visitTime={visitTime} />}
    >
      <RowGroup>
        <ListRow
          leading={<Avatar name={appointment.patientName} size={40} />}
          title={appointment.patientName}
          subtitle={appointment.serviceName}
        >
          <Text variant="secondary">Booked for {formatDateTime(appointment.startAt, timeZone)}</Text>
        </ListRow>
      </RowGroup>
      <SelectField
        name="optometristId"
        label="Optometrist"
        options={getOptometristOptions(optometrists, serviceId, appointment.optometristId)}
      />
      <VisitTimePicker visitTime={visitTime} />
    </FormScreen>
  );
}

/** With the optional parameter `appointment`, the caller's copy of it, the slots load alongside the appointment. */
export function MoveAppointmentScreen({route}) {
  const {timeZone} = useSession();
  const {appointmentId} = route.params;
  const appointmentQuery = useGetAppointmentQuery({appointmentId});
  const query = combineQueries([appointmentQuery, useListOptometristsQuery()]);
  const {serviceId, optometristId, startAt} = appointmentQuery.currentData ?? route.params.appointment ?? {};
  const fromDate = startAt && getDateInZone(startAt, timeZone);
  useFirstSlotsQuery(
    {serviceId, optometristId, excludeAppointmentId: appointmentId, fromDate},
    {skip: !serviceId || Boolean(query.currentData)},
  );
  // The key restarts the form, since a cached appointment may name an optometrist who has since been replaced.
  return (
    <QueryScreen title={TITLE} query={query}>
      {([appointment, {results: optometrists}]) => (
        <MoveForm
          key={appointment.optometristId}
          appointment={appointment}
          optometrists={optometrists.filter(({active}) => active)}
        />
      )}
    </QueryScreen>
  );
}
