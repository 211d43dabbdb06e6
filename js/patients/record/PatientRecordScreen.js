import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useGetNextExamQuery, useGetPatientRecordQuery} from '../../api/generatedApi';
import {Column, IconButton, QueryScreen, Row, Screen, Skeleton, Tabs} from '../../components';
import {DuplicateNotice} from '../../duplicates/DuplicateNotice';
import {useExamPages} from '../../exams/ExamsTab';
import {GuardianSummary} from '../../family/GuardianSummary';
import {radius} from '../../theme';
import {useSession} from '../../utilities/SessionContext';
import {ArchivedVisitsNotice} from './ArchivedVisitsNotice';
import {Highlights} from './Highlights';
import {DemographicsSheet, PatientIdentity} from './PatientIdentity';
import {RecordMenu} from './RecordMenu';
import {RECORD_TABS} from './recordTabs';

// In a shorter window, at a font scale of 1, the identity and the notices scroll with the list to leave it room.
const MIN_HEIGHT_FOR_FIXED_IDENTITY = 700;

function RecordSkeleton() {
  return (
    <Column gap="lg">
      <Row gap="md">
        <Skeleton width={56} height={56} borderRadius={radius.pill} />
        <Skeleton width="55%" height={40} />
      </Row>
      <Skeleton width="70%" height={28} borderRadius={radius.pill} />
      <Skeleton height={160} borderRadius={radius.card} />
      <Skeleton height={190} borderRadius={radius.card} />
    </Column>
  );
}

function PatientRecord({record}) {
  const {patient, highlights} = record;
  const session = useSession();
  const {height, fontScale} = useWindowDimensions();
  const [tabValue, setTabValue] = useState(RECORD_TABS[0].value);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [showsDemographics, setShowsDemographics] = useState(false);
  const {component: TabContent, footer: TabFooter, hasFooter} = RECORD_TABS.find(({value}) => value === tabValue);
  const isIdentityFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_IDENTITY;
  const identity = (
    <Column gap="none">
      <PatientIdentity patient={patient} compact={!isIdentityFixed} onPress={() => setShowsDemographics(true)} />
      <GuardianSummary record={record} />
    </Column>
  );
  const notices = (
    <>
      {record.duplicateId && <DuplicateNotice patientId={patient.id} duplicateId={record.duplicateId} />}
      {patient.archived && tabValue !== 'visits' && (
        <ArchivedVisitsNotice patientId={patient.id} onShowVisits={() => setTabValue('visits')} />
      )}
    </>
  );
  const listHeader = isIdentityFixed ? null : (
    <>
      {notices}
      {identity}
    </>
  );

  return (
    <Screen
      title={isIdentityFixed ? 'Patient record' : patient.fullName}
      scroll={false}
      action={<IconButton icon="dots-vertical" label="More actions" onPress={() => setIsMenuOpen(true)} />}
      header={
        <>
          {isIdentityFixed && identity}
          <Highlights
            patient={patient}
            highlights={highlights}
            showsFamily={isIdentityFixed}
            onPress={() => setTabValue('history')}
          />
          {isIdentityFixed && notices}
          <Tabs options={RECORD_TABS} value={tabValue} onChange={setTabValue} />
        </>
      }
      footer={TabFooter && (hasFooter?.(session) ?? true) && <TabFooter patient={patient} />}
    >
      <TabContent patient={patient} record={record} header={listHeader} />
      <RecordMenu
        patient={patient}
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onShowDemographics={() => setShowsDemographics(true)}
      />
      {showsDemographics && <DemographicsSheet patient={patient} onClose={() => setShowsDemographics(false)} />}
    </Screen>
  );
}

export function PatientRecordScreen({route}) {
  const {patientId} = route.params;
  const query = useGetPatientRecordQuery({patientId});
  // Starts the first tab's requests together with the record's.
  useExamPages({patientId});
  useGetNextExamQuery({patientId});

  return (
    <QueryScreen title="Patient record" query={query} skeleton={<RecordSkeleton />}>
      {(record) => <PatientRecord key={patientId} record={record} />}
    </QueryScreen>
  );
}
