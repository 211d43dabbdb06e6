import {useState} from 'react';
import {IconButton, Row, Screen, Tabs} from '../components';
import {useSession} from '../utilities/SessionContext';
import {AddPatientSheet} from './AddPatientSheet';
import {PatientSearch} from './PatientSearch';

const FILTERS = [
  {value: 'current', label: 'Current'},
  {value: 'archived', label: 'Archived'},
];

export function PatientsScreen({navigation}) {
  const {isAdmin} = useSession();
  const [filter, setFilter] = useState('current');
  const [isAdding, setIsAdding] = useState(false);
  const openRecord = (patient) => navigation.navigate('PatientRecord', {patientId: patient.id});

  return (
    <Screen
      large
      title="Patients"
      scroll={false}
      action={
        <Row gap="none">
          <IconButton icon="calendar-refresh-outline" label="Recalls" onPress={() => navigation.navigate('Recalls')} />
          <IconButton icon="bell-outline" label="Waitlist" onPress={() => navigation.navigate('Waitlist')} />
          <IconButton
            variant="primary"
            icon="plus"
            label="Add patient"
            requiresConnection
            onPress={() => setIsAdding(true)}
          />
        </Row>
      }
    >
      <PatientSearch
        archived={filter === 'archived'}
        filter={<Tabs options={FILTERS} value={filter} onChange={setFilter} />}
        onSelect={openRecord}
        onImport={isAdmin ? () => navigation.navigate('ImportPatients') : undefined}
      />
      {isAdding && <AddPatientSheet onAdd={openRecord} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
