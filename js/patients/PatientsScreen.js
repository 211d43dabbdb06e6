import {useState} from 'react';
import {Button, IconButton, Row, Screen, Tabs} from '../components';
import {createStyles} from '../theme';
import {useSession} from '../utilities/SessionContext';
import {AddPatientSheet} from './AddPatientSheet';
import {PatientSearch} from './PatientSearch';

const FILTERS = [
  {value: 'current', label: 'Current'},
  {value: 'archived', label: 'Archived'},
];

const LINKS = [
  {route: 'Recalls', label: 'Recalls', icon: 'calendar-refresh-outline'},
  {route: 'Waitlist', label: 'Waitlist', icon: 'bell-outline'},
];

function ListLinks({onOpen}) {
  const styles = useStyles();
  return (
    <Row wrap>
      {LINKS.map(({route, ...props}) => (
        <Button key={route} compact variant="tonal" style={styles.link} onPress={() => onOpen(route)} {...props} />
      ))}
    </Row>
  );
}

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
        <IconButton
          variant="primary"
          icon="plus"
          label="Add patient"
          requiresConnection
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <PatientSearch
        archived={filter === 'archived'}
        filter={<Tabs options={FILTERS} value={filter} onChange={setFilter} />}
        header={filter === 'current' && <ListLinks onOpen={(route) => navigation.navigate(route)} />}
        onSelect={openRecord}
        onImport={isAdmin ? () => navigation.navigate('ImportPatients') : undefined}
      />
      {isAdding && <AddPatientSheet onAdd={openRecord} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

const useStyles = createStyles(() => ({link: {flexGrow: 1}}));
