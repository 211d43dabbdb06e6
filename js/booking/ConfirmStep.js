import {useEffect} from 'react';
import {useCreateAppointmentMutation} from '../api/generatedApi';
import {FormScreen, MultilineField, useSubmit} from '../components';
import {PatientSwitch} from '../family/PatientSwitch';
import {usePatientId} from '../utilities/usePatientId';
import {BookingStep, STEPS} from './BookingStep';
import {MAX_REASON_LENGTH} from './schemas';
import {CutoffNotice, SlotTakenNotice} from './SlotSummary';
import {VisitSummary} from './VisitSummary';

export function ConfirmStep({appointmentId, form, service, optometrist, picker, onPickAnotherTime, onBooked}) {
  const patientId = usePatientId();
  const [createAppointment, {isUninitialized, isLoading, isSuccess, error: lastError}] = useCreateAppointmentMutation();
  const {startAt, endAt} = picker.selectedSlot;
  // After a request that may have succeeded, the slot can be missing because this very booking fills it.
  const mayBeBooked = !isUninitialized && (isLoading || isSuccess || lastError?.status !== 409);
  const isSlotTaken = picker.isSlotTaken && !mayBeBooked;
  const {clearErrors} = form;

  // The form outlives this step, and a refusal applies only to the time that was tried.
  useEffect(() => () => clearErrors(), [clearErrors]);

  const submit = useSubmit(
    form,
    ({reason}) =>
      createAppointment({
        newAppointmentRequest: {
          id: appointmentId,
          patientId,
          serviceId: service.id,
          optometristId: optometrist?.id,
          startAt,
          reason,
        },
      }),
    {
      successMessage: 'Appointment booked',
      onSuccess: onBooked,
      onError(error) {
        if (error.code !== 'slot_taken') {
          return false;
        }
        onPickAnotherTime();
        picker.reportSlotTaken();
        return true;
      },
    },
  );

  return (
    <BookingStep
      as={FormScreen}
      step={STEPS.confirm}
      heading="Confirm your visit"
      form={form}
      confirmDiscard={false}
      submitLabel={isSlotTaken ? 'Pick another time' : 'Confirm booking'}
      onSubmit={isSlotTaken ? onPickAnotherTime : submit}
      footer={isSlotTaken && <SlotTakenNotice />}
    >
      <PatientSwitch />
      {picker.isInsideCutoff && <CutoffNotice />}
      <VisitSummary
        visit={{
          startAt,
          endAt,
          serviceName: service.name,
          optometristId: optometrist?.id,
          optometristName: optometrist?.displayName,
        }}
      />
      <MultilineField
        name="reason"
        label="Reason for the visit"
        optional
        limit={MAX_REASON_LENGTH}
        placeholder="Anything you’d like us to know beforehand"
      />
    </BookingStep>
  );
}
