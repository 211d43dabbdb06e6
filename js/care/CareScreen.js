import {useState} from 'react';
import {Tabs} from '../components';
import {PatientScreen} from '../family/PatientScreen';
import {PrescriptionList} from '../prescriptions/PrescriptionList';
import {useDependant, usePatientId} from '../utilities/usePatientId';
import {CareHistory} from './CareHistory';
import {CarePlans} from './CarePlans';

const SECTIONS = [
  {value: 'plans', label: 'Plans'},
  {value: 'prescriptions', label: 'Prescriptions'},
  {value: 'history', label: 'History'},
];
const NO_PRESCRIPTIONS = {message: 'After an eye exam, your prescription appears here for you to share or print.'};

export function CareScreen() {
  const patientId = usePatientId();
  const dependant = useDependant(patientId);
  const [section, setSection] = useState(SECTIONS[0].value);
  return (
    <PatientScreen
      title={dependant ? 'Care' : 'My care'}
      requiresCareAccess
      scroll={false}
      header={<Tabs options={SECTIONS} value={section} onChange={setSection} />}
    >
      {section === 'plans' && <CarePlans patientId={patientId} />}
      {section === 'prescriptions' && <PrescriptionList patientId={patientId} emptyState={NO_PRESCRIPTIONS} />}
      {section === 'history' && <CareHistory patientId={patientId} />}
    </PatientScreen>
  );
}
