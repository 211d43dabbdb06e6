import {useNavigation} from '@react-navigation/native';
import {Button, EmptyState, ListRow, Notice, PagedList, Row, SkeletonCard} from '../components';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {PrescriptionCard, PrescriptionStatusChip} from './PrescriptionCard';
import {usePrescriptionPages} from './prescriptionQueries';
import {SharePdfButton} from './SharePdfButton';
import {ValueExplanations} from './ValueExplanations';

/** Returns the valid prescription of the latest exam, which a later correction of an older one does not displace. */
function findCurrentPrescription(prescriptions) {
  return prescriptions
    .filter(({status}) => status === 'valid')
    .reduce((latest, other) => (latest?.examDate >= other.examDate ? latest : other), undefined);
}

export function ExamCorrectedNotice({prescription}) {
  return prescription.examCorrected && prescription.status === 'valid' ? (
    <Notice tone="warning" message="The exam was corrected after this was issued. It may need a correction too." />
  ) : null;
}

export function PrescriptionList({patientId, header, emptyState}) {
  const navigation = useNavigation();
  const {isStaff} = useSession();
  const query = usePrescriptionPages({patientId});
  const prescriptions = query.currentData?.results ?? [];
  const current = findCurrentPrescription(prescriptions);
  const openPrescription = ({id}) => navigation.navigate('Prescription', {prescriptionId: id, patientId});

  const currentCards = current && (
    <>
      <PrescriptionCard prescription={current}>
        <ExamCorrectedNotice prescription={current} />
        <Row justify="space-between" wrap>
          <SharePdfButton prescription={current} variant="tonal" compact />
          <Button label="Details" variant="text" compact onPress={() => openPrescription(current)} />
        </Row>
      </PrescriptionCard>
      {!isStaff && <ValueExplanations prescription={current} />}
    </>
  );

  return (
    <PagedList
      query={query}
      items={prescriptions.filter((prescription) => prescription !== current)}
      header={
        (header || currentCards) && (
          <>
            {header}
            {currentCards}
          </>
        )
      }
      skeleton={<SkeletonCard />}
      empty={!current && <EmptyState icon="glasses" title="No prescriptions yet" {...emptyState} />}
      getSectionTitle={() => (current ? 'Other prescriptions' : 'Past prescriptions')}
      renderItem={(prescription) => (
        <ListRow
          title={formatDate(prescription.issuedOn)}
          subtitle={prescription.prescriberName}
          trailing={<PrescriptionStatusChip status={prescription.status} />}
          onPress={() => openPrescription(prescription)}
        />
      )}
    />
  );
}

export function PrescriptionsTab({patient, header}) {
  const emptyState = {compact: true, message: 'An optometrist issues one from an exam, on the Exams tab.'};
  return <PrescriptionList patientId={patient.id} header={header} emptyState={emptyState} />;
}
