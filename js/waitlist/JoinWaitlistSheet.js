import {useState} from 'react';
import {useJoinWaitlistMutation} from '../api/generatedApi';
import {Button, Notice, Sheet, SwitchRow, Text, useSnackbar} from '../components';
import {usePatientId} from '../utilities/usePatientId';

/**
 * `visit` has `appointmentId` for an earlier time than a booking's, or otherwise `serviceId` and an optional
 * `fromDate`. With `optometristId` and `optometristName`, the patient chooses whether others suit too.
 */
export function JoinWaitlistSheet({visit: {optometristId, optometristName, ...target}, onJoin, onClose}) {
  const patientId = usePatientId();
  const showSnackbar = useSnackbar();
  const [isAnyOptometrist, setIsAnyOptometrist] = useState(!optometristId);
  const [joinWaitlist, {error}] = useJoinWaitlistMutation();

  async function saveEntry() {
    const {data} = await joinWaitlist({
      newWaitlistEntryRequest: {...target, patientId, optometristId: isAnyOptometrist ? null : optometristId},
    });
    if (data) {
      showSnackbar('You’re on the waitlist');
      onClose();
      onJoin?.();
    }
  }

  return (
    <Sheet
      title={target.appointmentId ? 'Hear about earlier times' : 'Hear when a time opens'}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="error" message={error.message} />}
          <Button label="Join the waitlist" requiresConnection onPress={saveEntry} />
        </>
      }
    >
      <Text>
        {target.appointmentId
          ? 'If an earlier time opens, we’ll tell you and you can take it with one tap. Until then, your visit stays as it is.'
          : 'If a new time opens, we’ll tell you and you can book it with one tap.'}
      </Text>
      <Text variant="secondary">Those who have waited longest hear first. We never send offers at night.</Text>
      {optometristId ? (
        <SwitchRow
          label="Any optometrist"
          hint={`Not only ${optometristName}`}
          value={isAnyOptometrist}
          onValueChange={setIsAnyOptometrist}
        />
      ) : null}
    </Sheet>
  );
}
