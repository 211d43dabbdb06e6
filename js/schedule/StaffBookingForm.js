import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useCreateAppointmentMutation, useUpdateAppointmentMutation} from '../api/generatedApi';
import {MAX_REASON_LENGTH} from '../booking/schemas';
import {
  Avatar,
  Button,
  FormScreen,
  ListRow,
  RowGroup,
  SelectField,
  Sheet,
  TextField,
  useSchemaForm,
  useSnackbar,
  useSubmit,
} from '../components';
import {PatientSearch} from '../patients/PatientSearch';
import {formatDateTime} from '../utilities/DateTime';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {useClientId} from '../utilities/useClientId';
import {getOptometristOptions, getServiceOptions, staffBookingSchema} from './bookingOptions';
import {useVisitSubmission} from './useAppointmentChanges';
import {useVisitTime} from './useVisitTime';
import {VisitTimePicker, VisitTimeSummary} from './VisitTimePicker';

function PatientRow({patient, onChange}) {
  const [isSearching, setIsSearching] = useState(false);

  function selectPatient(newPatient) {
    setIsSearching(false);
    onChange(newPatient);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar name={patient.fullName} size={40} />}
          title={patient.fullName}
          subtitle={`Born ${formatDate(patient.dateOfBirth)}`}
          trailing={
            <Button
              variant="text"
              compact
              label="Change"
              aria-label="Change patient"
              onPress={() => setIsSearching(true)}
            />
          }
        />
      </RowGroup>
      <Sheet visible={isSearching} title="Patient" scroll={false} onClose={() => setIsSearching(false)}>
        <PatientSearch autoFocus onSelect={selectPatient} />
      </Sheet>
    </>
  );
}

function getDefaultValues({services, optometrists, optometristId, serviceId}) {
  const optometrist = optometrists.find(({id}) => id === optometristId);
  const offeredIds = services.map(({id}) => id).filter((id) => !optometrist || optometrist.serviceIds.includes(id));
  const onlyServiceId = offeredIds.length === 1 ? offeredIds[0] : '';
  return {
    serviceId: offeredIds.includes(serviceId) ? serviceId : onlyServiceId,
    optometristId: optometrist?.id ?? null,
    reason: '',
  };
}

/** `services` and `optometrists` are the active ones. `initial` is `{optometristId?, serviceId?, startAt?, date?}`. */
export function StaffBookingForm({title, patient, onChangePatient, services, optometrists, initial}) {
  const navigation = useNavigation();
  const {timeZone} = useSession();
  const showSnackbar = useSnackbar();
  const [id] = useClientId();
  const [createAppointment, {originalArgs, error: lastError}] = useCreateAppointmentMutation();
  const [updateAppointment] = useUpdateAppointmentMutation();
  const submitVisit = useVisitSubmission();
  const form = useSchemaForm(staffBookingSchema, getDefaultValues({services, optometrists, ...initial}));
  const [serviceId, optometristId] = useWatch({control: form.control, name: ['serviceId', 'optometristId']});
  const visitTime = useVisitTime({
    serviceId,
    optometristId,
    fromDate: initial.date,
    initialStartAt: initial.startAt,
    sentStartAt: lastError?.status === 409 ? undefined : originalArgs?.newAppointmentRequest.startAt,
  });
  const isWalkIn = visitTime.mode === 'now';

  async function bookVisit(values) {
    const request = {id, patientId: patient.id, startAt: visitTime.startAt, ...values};
    const result = await submitVisit((extraFields) =>
      createAppointment({newAppointmentRequest: {...request, ...extraFields}}),
    );
    return visitTime.explainRefusal(result);
  }

  async function checkInWalkIn({id: appointmentId, optometristName}) {
    const {error} = await updateAppointment({appointmentId, patchedAppointmentChangeRequest: {status: 'checked_in'}});
    if (error) {
      showSnackbar('Booked, but not checked in. Check in from the schedule.', {tone: 'error'});
    } else {
      showSnackbar(`Checked in with ${optometristName}`);
    }
  }

  async function finishBooking(appointment) {
    if (isWalkIn) {
      await checkInWalkIn(appointment);
    } else {
      showSnackbar(`Booked for ${formatDateTime(appointment.startAt, timeZone)} with ${appointment.optometristName}`);
    }
    navigation.goBack();
  }

  const submit = useSubmit(form, bookVisit, {onSuccess: finishBooking});
  const optometrist = optometrists.find((candidate) => candidate.id === optometristId);

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={submit}
      submitLabel={isWalkIn ? 'Book and check in' : 'Book visit'}
      submitProps={{disabled: !visitTime.startAt}}
      footer={<VisitTimeSummary visitTime={visitTime} />}
    >
      <PatientRow patient={patient} onChange={onChangePatient} />
      <SelectField
        name="serviceId"
        label="Service"
        options={getServiceOptions(services, optometrist)}
        initiallyOpen={!serviceId}
      />
      <SelectField name="optometristId" label="Optometrist" options={getOptometristOptions(optometrists, serviceId)} />
      <VisitTimePicker visitTime={visitTime} />
      <TextField name="reason" label="Reason for the visit" optional maxLength={MAX_REASON_LENGTH} />
    </FormScreen>
  );
}
