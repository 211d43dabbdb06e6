import {formatTime, getDateInZone} from '../../utilities/DateTime';
import {formatWeekdayDate} from '../../utilities/PlainDate';

export const INVITE_ROLES = {
  patient: {label: 'Patient', icon: 'account-outline', description: 'Books visits and reads their own care'},
  optometrist: {
    label: 'Optometrist',
    icon: 'account-eye-outline',
    description: 'Sees the schedule and writes patient records',
  },
  admin: {label: 'Admin', icon: 'shield-account-outline', description: 'Runs the practice and sees every record'},
};

const needsDateOfBirth = ({role, targetId}) => role === 'patient' && Boolean(targetId);

export function getInviteLabel({role, forGuardian}) {
  return forGuardian ? 'Guardian' : INVITE_ROLES[role].label;
}

export function formatInviteCode(code) {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function formatInviteExpiry({expiresAt}, timeZone) {
  return `${formatWeekdayDate(getDateInZone(expiresAt, timeZone))} at ${formatTime(expiresAt, timeZone)}`;
}

export function getInviteInstructions(invite) {
  const steps = 'They install Fovea, create an account and enter this code';
  if (invite.role !== 'patient') {
    return `${steps}. It gives access to patient records, so send it only to them.`;
  }
  if (invite.forGuardian) {
    return `${steps}, then the patient’s date of birth. If they already use Fovea, they enter it under Settings, Family.`;
  }
  return needsDateOfBirth(invite)
    ? `${steps}, then the date of birth on their record. A parent or carer needs a guardian invite instead.`
    : `${steps}. Their record is created when they join.`;
}

/** The shared text names no patient, since it can reach the wrong person. */
export function getInviteMessage(invite, practice) {
  return [
    `${practice.name} has invited you to Fovea.`,
    `Install the app, create an account and enter this code: ${formatInviteCode(invite.code)}`,
    invite.forGuardian && 'If you already use Fovea, enter it under Settings, Family.',
    needsDateOfBirth(invite) &&
      `You’ll also be asked for ${invite.forGuardian ? 'the patient’s' : 'your'} date of birth.`,
    `The code works once, until ${formatInviteExpiry(invite, practice.timeZone)}.`,
  ]
    .filter(Boolean)
    .join('\n');
}
