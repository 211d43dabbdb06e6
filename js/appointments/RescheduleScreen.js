import {useState} from 'react';
import {useListOptometristsQuery, useUpdateAppointmentMutation} from '../api/generatedApi';
import {SlotGridSkeleton} from '../booking/SlotGrid';
import {SlotPicker} from '../booking/SlotPicker';
import {CutoffNotice, SlotSummary} from '../booking/SlotSummary';
import {useSlotPicker} from '../booking/useSlotPicker';
import {Button, Column, QueryScreen, RadioList, Row, Screen, Sheet, Text, useSnackbar} from '../components';
import {createStyles} from '../theme';
import {formatDateTime, getDateInZone} from '../utilities/DateTime';
import {useSession} from '../utilities/SessionContext';
import {useAppointmentQuery} from './queries';
import {useCutoffDialog} from './useAppointmentActions';

const TITLE = 'Reschedule';
const ANY_OPTOMETRIST = {id: null, displayName: 'Any optometrist'};

function OptometristChoice({appointment, value, onChange}) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const profiles = useListOptometristsQuery().currentData?.results ?? [];
  const current = {id: appointment.optometristId, displayName: appointment.optometristName};
  const others = profiles.filter(({id, serviceIds}) => id !== current.id && serviceIds.includes(appointment.serviceId));
  const choices = [current, ...others, ANY_OPTOMETRIST];

  function selectOptometrist(optometristId) {
    setIsOpen(false);
    onChange(choices.find(({id}) => id === optometristId));
  }

  return (
    <Row justify="space-between">
      <Text variant="bodyStrong" style={styles.name}>
        With {value.id ? value.displayName : 'any optometrist'}
      </Text>
      {others.length > 0 && (
        <Button variant="text" compact label="Change" aria-label="Change optometrist" onPress={() => setIsOpen(true)} />
      )}
      <Sheet visible={isOpen} title="Choose an optometrist" onClose={() => setIsOpen(false)}>
        <RadioList
          label="Optometrist"
          options={choices.map(({id, displayName}) => ({value: id, label: displayName}))}
          value={value.id}
          onChange={selectOptometrist}
        />
      </Sheet>
    </Row>
  );
}

function RescheduleForm({appointment, navigation}) {
  const {timeZone} = useSession();
  const showSnackbar = useSnackbar();
  const showCutoffDialog = useCutoffDialog();
  const [updateAppointment] = useUpdateAppointmentMutation();
  const [chosenOptometrist, setOptometrist] = useState(null);
  const optometrist = chosenOptometrist ?? {id: appointment.optometristId, displayName: appointment.optometristName};
  const [fromDate] = useState(() => getDateInZone(appointment.startAt, timeZone));
  const picker = useSlotPicker({
    serviceId: appointment.serviceId,
    optometristId: optometrist.id,
    excludeAppointmentId: appointment.id,
    fromDate,
  });
  const isUnchanged = picker.slot?.startAt === appointment.startAt && optometrist.id === appointment.optometristId;

  async function moveAppointment() {
    const {error} = await updateAppointment({
      appointmentId: appointment.id,
      patchedAppointmentChangeRequest: {startAt: picker.slot.startAt, optometristId: optometrist.id},
    });
    if (!error) {
      showSnackbar('Appointment moved');
      navigation.goBack();
    } else if (error.code === 'slot_taken') {
      picker.reportSlotTaken();
    } else if (error.code === 'cutoff_passed') {
      navigation.goBack();
      showCutoffDialog();
    } else {
      showSnackbar(error.message, {tone: 'error'});
    }
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          {picker.isInsideCutoff && <CutoffNotice />}
          <SlotSummary picker={picker} />
          <Button
            label="Move appointment"
            disabled={!picker.slot || isUnchanged}
            requiresConnection
            onPress={moveAppointment}
          />
        </>
      }
    >
      <Column gap="none">
        <Text variant="title" role="heading" aria-level={2}>
          Pick a new time
        </Text>
        <Text color="textSecondary">Booked for {formatDateTime(appointment.startAt, timeZone)}</Text>
        <OptometristChoice appointment={appointment} value={optometrist} onChange={setOptometrist} />
      </Column>
      <SlotPicker picker={picker} />
    </Screen>
  );
}

export function RescheduleScreen({navigation, route}) {
  const query = useAppointmentQuery(route.params.appointmentId);
  return (
    <QueryScreen title={TITLE} query={query} skeleton={<SlotGridSkeleton />}>
      {(appointment) => <RescheduleForm appointment={appointment} navigation={navigation} />}
    </QueryScreen>
  );
}

const useStyles = createStyles(() => ({name: {flexShrink: 1}}));
