import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useGetPatientQuery} from '../api/generatedApi';
import {Notice, PickerButton, Sheet} from '../components';
import {PatientSearch} from '../patients/PatientSearch';

function getWarning({fullName, archived, hasAccount, hasCareGuardian, email}) {
  if (archived) {
    return `${fullName} is archived, so they can’t be contacted.`;
  }
  if (hasAccount || hasCareGuardian) {
    return null;
  }
  const emailOutcome = email ? 'The email says only that a message is waiting.' : 'There’s no email on their record.';
  return `${fullName} has no account to read this in. ${emailOutcome} Invite or call them.`;
}

export function RecipientField() {
  const {field, fieldState} = useController({name: 'recipientPatientId'});
  const [isChoosing, setIsChoosing] = useState(false);
  const [chosenName, setChosenName] = useState('');
  const {currentData: patient} = useGetPatientQuery({patientId: field.value}, {skip: !field.value});
  const warning = patient && getWarning(patient);

  function selectPatient({id, fullName}) {
    field.onChange(id);
    setChosenName(fullName);
    setIsChoosing(false);
  }

  return (
    <>
      <PickerButton
        label="Patient"
        icon="magnify"
        text={patient?.fullName ?? chosenName}
        placeholder="Choose a patient"
        error={fieldState.error?.message}
        onPress={() => setIsChoosing(true)}
      />
      {warning ? <Notice tone="warning" message={warning} /> : null}
      {isChoosing && (
        <Sheet title="Choose a patient" scroll={false} onClose={() => setIsChoosing(false)}>
          <PatientSearch autoFocus canAdd={false} onSelect={selectPatient} />
        </Sheet>
      )}
    </>
  );
}
