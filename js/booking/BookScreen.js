import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useListNextOpeningsQuery, useListOptometristsQuery, useListServicesQuery} from '../api/generatedApi';
import {Button, Card, Detail, EmptyState, UnsavedChangesGuard, useSchemaForm} from '../components';
import {formatDate} from '../utilities/PlainDate';
import {useClientId} from '../utilities/useClientId';
import {JoinWaitlistRow} from '../waitlist/JoinWaitlistRow';
import {BookingStep, STEPS} from './BookingStep';
import {ConfirmStep} from './ConfirmStep';
import {OptometristStep} from './OptometristStep';
import {bookingSchema} from './schemas';
import {ServiceStep} from './ServiceStep';
import {SlotPicker} from './SlotPicker';
import {SlotSummary} from './SlotSummary';
import {useLiveSlotQuery, useSlotPicker} from './useSlotPicker';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Turns the header's back button, the swipe and Android's back button into `onBack`. */
function StepBackHandler({navigation, onBack}) {
  usePreventRemove(true, ({data: {action}}) =>
    BACK_ACTION_TYPES.includes(action.type) ? onBack() : navigation.dispatch(action),
  );
  return null;
}

function TimeStep({optometrist, picker, fromDate, onContinue, onJoinWaitlist}) {
  return (
    <BookingStep
      step={STEPS.time}
      heading="Pick a time"
      subheading={`With ${optometrist?.displayName ?? 'any optometrist'}`}
      footer={
        <>
          <SlotSummary picker={picker} />
          <Button label="Continue" disabled={!picker.slot} requiresConnection onPress={onContinue} />
        </>
      }
    >
      <SlotPicker picker={picker} />
      <JoinWaitlistRow
        title="No time that suits?"
        subtitle="We can tell you when one opens"
        visit={{
          serviceId: picker.visit.serviceId,
          optometristId: optometrist?.id,
          optometristName: optometrist?.displayName,
          fromDate,
        }}
        onJoin={onJoinWaitlist}
      />
      {optometrist?.bio ? (
        <Card>
          <Detail label={`About ${optometrist.displayName}`}>{optometrist.bio}</Detail>
        </Card>
      ) : null}
    </BookingStep>
  );
}

function NotOpenYetStep({step, fromDate, bookingOpensOn, onBookEarlier}) {
  return (
    <BookingStep step={step}>
      <EmptyState
        icon="calendar-clock-outline"
        title={`Booking opens on ${formatDate(bookingOpensOn)}`}
        message={`${formatDate(fromDate)} is too far ahead to book in the app yet.`}
        action={{label: 'See earlier times', variant: 'tonal', onPress: onBookEarlier}}
      />
    </BookingStep>
  );
}

/** Returns the furthest step that the choices allow. A choice is void once the practice withdraws it. */
function getLastAllowedStep({service, optometristId, optometrist}) {
  if (!service) {
    return STEPS.service;
  }
  return optometrist || optometristId === null ? STEPS.confirm : STEPS.optometrist;
}

export function BookScreen({navigation, route: {params = {}}}) {
  const [requestedStep, setStep] = useState(STEPS.time);
  const [serviceId, setServiceId] = useState(params.serviceId);
  // Null is "any optometrist"; undefined is no choice yet.
  const [optometristId, setOptometristId] = useState(params.optometristId ?? undefined);
  const [fromDate, setFromDate] = useState(params.fromDate ?? undefined);
  const [appointmentId] = useClientId();
  const form = useSchemaForm(bookingSchema, {reason: ''});

  const servicesQuery = useListServicesQuery();
  const optometristsQuery = useListOptometristsQuery();
  const service = servicesQuery.currentData?.results.find(({id}) => id === serviceId);
  const optometrists = optometristsQuery.currentData?.results.filter(({serviceIds}) => serviceIds.includes(serviceId));
  const optometrist = optometrists?.find(({id}) => id === optometristId);
  const step = Math.min(requestedStep, getLastAllowedStep({service, optometristId, optometrist}));

  // Not by `step`, so that the slots of preselected choices load alongside the lists that validate them.
  const needsSlots = requestedStep >= STEPS.time && optometristId !== undefined;
  const picker = useSlotPicker({serviceId, optometristId, fromDate, skip: !needsSlots});
  const openingsQuery = useLiveSlotQuery(
    useListNextOpeningsQuery,
    {serviceId, fromDate},
    {skip: !serviceId || (step > STEPS.optometrist && !fromDate)},
  );
  const bookingOpensOn = openingsQuery.currentData?.bookingOpensOn;

  function selectService(id) {
    setServiceId(id);
    // A follow-up arrives with its optometrist already chosen.
    setStep(params.optometristId && !serviceId ? STEPS.time : STEPS.optometrist);
  }

  function selectOptometrist(id) {
    setOptometristId(id);
    setStep(STEPS.time);
  }

  function showAppointments(tabParams) {
    navigation.popTo('Tabs', {screen: 'AppointmentsTab', params: tabParams});
  }

  function renderStep() {
    if (step === STEPS.service) {
      return <ServiceStep servicesQuery={servicesQuery} value={serviceId} onSelect={selectService} />;
    }
    if (bookingOpensOn) {
      return <NotOpenYetStep {...{step, fromDate, bookingOpensOn}} onBookEarlier={() => setFromDate(undefined)} />;
    }
    if (step === STEPS.optometrist) {
      return (
        <OptometristStep
          {...{service, optometrists, optometristsQuery, openingsQuery}}
          value={optometristId}
          onSelect={selectOptometrist}
        />
      );
    }
    if (step === STEPS.time) {
      return (
        <TimeStep
          {...{optometrist, picker, fromDate}}
          onContinue={() => setStep(STEPS.confirm)}
          onJoinWaitlist={() => showAppointments()}
        />
      );
    }
    return (
      <ConfirmStep
        {...{appointmentId, form, service, optometrist, picker}}
        onPickAnotherTime={() => setStep(STEPS.time)}
        onBooked={() => showAppointments({bookedAppointmentId: appointmentId})}
      />
    );
  }

  return (
    <>
      {step === STEPS.service ? (
        <UnsavedChangesGuard form={form} />
      ) : (
        <StepBackHandler navigation={navigation} onBack={() => setStep(step - 1)} />
      )}
      {renderStep()}
    </>
  );
}
