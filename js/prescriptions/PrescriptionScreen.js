import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useMarkPrescriptionInErrorMutation} from '../api/generatedApi';
import {ActionMenu, Card, Detail, IconButton, Notice, QueryScreen, Screen} from '../components';
import {EnteredInErrorNotice, useErrorMarking} from '../patients/enteredInError';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {isWithdrawn, PrescriptionCard} from './PrescriptionCard';
import {ExamCorrectedNotice} from './PrescriptionList';
import {usePrescription} from './prescriptionQueries';
import {SharePdfButton} from './SharePdfButton';
import {ValueExplanations} from './ValueExplanations';

function StaffMenu({prescription}) {
  const {id, patientId, examId} = prescription;
  const navigation = useNavigation();
  const {member} = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const [markInError] = useMarkPrescriptionInErrorMutation();
  const createErrorMarkAction = useErrorMarking();
  const actions = [
    {label: 'Open the exam', icon: 'eye-outline', onPress: () => navigation.navigate('ExamDetails', {examId})},
    member.optometristId &&
      !isWithdrawn(prescription) && {
        label: 'Issue a correction',
        subtitle: 'To change a value, correct the exam first',
        icon: 'pencil-outline',
        requiresConnection: true,
        onPress: () => navigation.navigate('IssuePrescription', {patientId, examId}),
      },
    !prescription.enteredInErrorAt && createErrorMarkAction('prescription', () => markInError({prescriptionId: id})),
  ];
  return (
    <>
      <IconButton icon="dots-vertical" label="More actions" onPress={() => setIsOpen(true)} />
      <ActionMenu visible={isOpen} onClose={() => setIsOpen(false)} actions={actions.filter(Boolean)} />
    </>
  );
}

export function PrescriptionScreen({route}) {
  const {isStaff} = useSession();
  const query = usePrescription(route.params);
  return (
    <QueryScreen title="Prescription" query={query}>
      {(prescription) => (
        <Screen
          title={`Prescription · ${prescription.patientName}`}
          action={isStaff && <StaffMenu prescription={prescription} />}
          footer={
            <SharePdfButton prescription={prescription} variant={isWithdrawn(prescription) ? 'tonal' : 'primary'} />
          }
          onRefresh={query.refetch}
        >
          <EnteredInErrorNotice entry={prescription} />
          <ExamCorrectedNotice prescription={prescription} />
          {prescription.status === 'superseded' && (
            <Notice
              tone="warning"
              message="A correction has replaced this prescription. Don’t order glasses with it."
            />
          )}
          <PrescriptionCard prescription={prescription} />
          {/* Focusable, so that a keyboard or a switch can scroll the screen. */}
          <Card tabIndex={0}>
            <Detail label="Exam date">{formatDate(prescription.examDate)}</Detail>
            <Detail label="Issued">{formatDate(prescription.issuedOn)}</Detail>
            <Detail label="Expiry date">{formatDate(prescription.expiresOn)}</Detail>
            <Detail label="Prescriber’s license number">{prescription.licenseNumber}</Detail>
          </Card>
          {!isStaff && <ValueExplanations prescription={prescription} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
