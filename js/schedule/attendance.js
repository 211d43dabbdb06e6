const CONFIRMED = {label: 'Confirmed', icon: 'check-circle'};
const UNCONFIRMED = {label: 'Not confirmed', icon: 'help-circle-outline'};

/** Returns the label and icon of a booked visit's confirmation, or undefined if that no longer matters. */
export function getAttendance({status, confirmedAt, canConfirm}) {
  if (status === 'booked' && confirmedAt) {
    return CONFIRMED;
  }
  return canConfirm ? UNCONFIRMED : undefined;
}
