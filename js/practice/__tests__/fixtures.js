import {OPTOMETRIST_ID} from '../../../test/fixtures';

export const SERVICE = {id: 'service-1', name: 'Eye exam', durationMin: 30, active: true};

export const OPTOMETRIST = {
  id: OPTOMETRIST_ID,
  displayName: 'Dr. Amara Okafor',
  specialties: ['Glaucoma'],
  yearsExperience: 14,
  bio: '',
  licenseNumber: 'OD-4471',
  serviceIds: [SERVICE.id],
  active: true,
  photoId: null,
  hasAccount: false,
};

export const INVITE = {
  id: 'invite-1',
  code: 'K7M4XR9P',
  role: 'patient',
  targetId: null,
  targetName: null,
  expiresAt: '2027-01-17T15:00:00Z',
};

export const NEW_PROGRESS = {
  hasService: false,
  optometristId: null,
  isBookable: false,
  hasInvitedPatient: false,
  hasPatients: false,
};
