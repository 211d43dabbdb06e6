import {formatTime, getDateInZone, getToday} from '../utilities/DateTime';
import {capitalizeText} from '../utilities/Formatting';
import {formatRelativeDay} from '../utilities/PlainDate';

const NOTICE_AVATARS = {
  booked: {icon: 'calendar-check-outline', tone: 'info'},
  moved: {icon: 'calendar-clock-outline', tone: 'warning'},
  cancelled: {icon: 'calendar-remove-outline', tone: 'neutral'},
};

/** Returns the props of the Avatar that stands for `message`. */
export function getMessageAvatar({kind, recipientPatientId, delivery}) {
  if (delivery?.recipientName) {
    return {name: delivery.recipientName};
  }
  return NOTICE_AVATARS[kind] ?? {icon: recipientPatientId ? 'email-outline' : 'bullhorn-outline', tone: 'primary'};
}

/** '10:15 AM' for today, otherwise 'Yesterday', 'Jan 4' or 'Jan 4, 2026' */
export function formatSentAt(sentAt, timeZone) {
  const date = getDateInZone(sentAt, timeZone);
  const today = getToday(timeZone);
  return date === today ? formatTime(sentAt, timeZone) : capitalizeText(formatRelativeDay(date, today));
}

export function getRecipientLabel({delivery}) {
  return `To ${delivery.recipientName ?? 'all patients'}`;
}

/** Returns the props of the Chip that tells an admin who has read `message`. */
export function getReadStatus({recipientPatientId, delivery: {readCount, recipientCount}}) {
  const style = readCount > 0 ? {icon: 'check-all', tone: 'success'} : {icon: 'check', tone: 'neutral'};
  if (recipientPatientId) {
    return {...style, label: readCount > 0 ? 'Read' : 'Not read yet'};
  }
  return {...style, label: `Read by ${readCount.toLocaleString()} of ${recipientCount.toLocaleString()}`};
}
