import {getAge} from './PlainDate';

/** '1 visit', '1,200 visits' */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

/** '30 min', '1 hr', '1 hr 30 min' */
export function formatDuration(minuteCount) {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** '42 years' or 'Under 1 year' */
export function formatAge(dateOfBirth, today) {
  const age = getAge(dateOfBirth, today);
  return age < 1 ? 'Under 1 year' : formatCount(age, 'year').replace(' ', '\u00a0');
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
