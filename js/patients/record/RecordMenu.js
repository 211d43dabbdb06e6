import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useUpdatePatientMutation} from '../../api/generatedApi';
import {ActionMenu, useConfirm, useMutationFeedback} from '../../components';
import {useRecordExport} from '../../exports/useRecordExport';
import {useInviteSheet} from '../../practice/invites/useInviteSheet';
import {useSession} from '../../utilities/SessionContext';
import {DeletePatientSheet} from './DeletePatientSheet';

function useArchiving(patient) {
  const confirm = useConfirm();
  const runMutation = useMutationFeedback();
  const [updatePatient] = useUpdatePatientMutation();

  function setArchived(archived) {
    const mutation = updatePatient({patientId: patient.id, patchedPatientChangesRequest: {archived}});
    return runMutation(mutation, archived ? 'Patient archived' : 'Patient restored');
  }

  async function archivePatient() {
    const isConfirmed = await confirm({
      title: `Archive ${patient.fullName}?`,
      message:
        'The record is kept, but left out of search, and Fovea stops contacting them. ' +
        'Booked visits stay on the schedule until you cancel them. You can restore the record at any time.',
      confirmLabel: 'Archive',
    });
    if (isConfirmed) {
      await setArchived(true);
    }
  }

  return {archivePatient, restorePatient: () => setArchived(false)};
}

export function RecordMenu({patient, visible, onClose, onShowDemographics}) {
  const navigation = useNavigation();
  const {isAdmin} = useSession();
  const {createInvite, inviteSheet} = useInviteSheet();
  const {archivePatient, restorePatient} = useArchiving(patient);
  const exportRecord = useRecordExport();
  const [isDeleting, setIsDeleting] = useState(false);
  const isCurrent = !patient.archived;
  const navigateTo = (routeName) => () => navigation.navigate(routeName, {patientId: patient.id});
  const invitePatient = () => createInvite({role: 'patient', targetId: patient.id});
  const createAction = (label, icon, onPress) => ({label, icon, onPress, requiresConnection: true});

  const actions = [
    {label: 'Contact details', icon: 'card-account-details-outline', onPress: onShowDemographics},
    createAction('Edit details', 'pencil-outline', navigateTo('PatientDetails')),
    isCurrent && createAction('Book a visit', 'calendar-plus', navigateTo('StaffBooking')),
    isCurrent && isAdmin && createAction('Send a message', 'email-outline', navigateTo('ComposeMessage')),
    isCurrent && !patient.hasAccount && createAction('Invite to Fovea', 'account-plus-outline', invitePatient),
    {label: 'Family access', icon: 'account-multiple-outline', onPress: navigateTo('Guardians')},
    createAction('Export record', 'tray-arrow-down', () => exportRecord(patient.id)),
    isAdmin && createAction('Audit log', 'history', navigateTo('AuditLog')),
    isCurrent && createAction('Archive patient', 'archive-outline', archivePatient),
    !isCurrent && createAction('Restore patient', 'archive-arrow-up-outline', restorePatient),
    isAdmin && {...createAction('Delete patient', 'delete-outline', () => setIsDeleting(true)), destructive: true},
  ];

  return (
    <>
      <ActionMenu visible={visible} onClose={onClose} title={patient.fullName} actions={actions} />
      {inviteSheet}
      {isDeleting && (
        <DeletePatientSheet patient={patient} onArchive={archivePatient} onClose={() => setIsDeleting(false)} />
      )}
    </>
  );
}
