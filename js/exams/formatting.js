/** Each function returns null for a measurement that was not taken. */

export const MINUS_SIGN = '−';
export const NOT_MEASURED = '–';

export const EYES = [
  {key: 'od', name: 'Right', abbreviation: 'OD', label: 'Right (OD)', color: 'rightEye', pressureField: 'iopOd'},
  {key: 'os', name: 'Left', abbreviation: 'OS', label: 'Left (OS)', color: 'leftEye', pressureField: 'iopOs'},
];

export function isMeasured(value) {
  return value !== null && value !== undefined;
}

/** '−2.25', '+1.00', '0.00' */
export function formatDioptres(value) {
  if (!isMeasured(value)) {
    return null;
  }
  const sign = value === 0 ? '' : value < 0 ? MINUS_SIGN : '+';
  return `${sign}${Math.abs(value).toFixed(2)}`;
}

export function formatSphere(sphere) {
  return sphere === 0 ? 'Plano' : formatDioptres(sphere);
}

export function formatCylinder(cylinder) {
  return cylinder === 0 ? 'DS' : formatDioptres(cylinder);
}

/** Three digits. 0 and 180 are the same meridian, which is written 180. */
export function formatAxis(axis) {
  return isMeasured(axis) ? String(axis || 180).padStart(3, '0') : null;
}

/** '20/30 −2'. The space lets a narrow cell wrap before the letter count. */
export function formatAcuity(acuity) {
  return acuity?.replace(/(\d)([+-]\d)$/, '$1 $2').replace(/ -(\d)$/, ` ${MINUS_SIGN}$1`) ?? null;
}

/** '1.50 in' */
export function formatPrism({prism, prismBase}) {
  return isMeasured(prism) ? [prism.toFixed(2), prismBase].filter(Boolean).join(' ') : null;
}

export function formatPressure(pressure) {
  return isMeasured(pressure) ? `${pressure} mmHg` : null;
}

export function formatPupillaryDistance(distance) {
  return isMeasured(distance) ? `${distance} mm` : null;
}

/** 'Plano −0.75 × 005', '−2.25 DS' */
export function formatRefraction({sphere, cylinder, axis}) {
  const parts = [
    formatSphere(sphere),
    formatCylinder(cylinder),
    cylinder && isMeasured(axis) && `× ${formatAxis(axis)}`,
  ];
  return parts.filter(Boolean).join(' ') || null;
}
