import {get} from 'react-hook-form';
import {
  EYES,
  formatAcuity,
  formatAxis,
  formatCylinder,
  formatDioptres,
  formatPressure,
  formatPrism,
  formatPupillaryDistance,
  formatSphere,
  isMeasured,
} from './formatting';

/** The stored values. The form also accepts a plus cylinder, which it transposes. */
export const RANGES = {
  sphere: {min: -20, max: 20, step: 0.25, message: 'Enter −20.00 to +20.00, in steps of 0.25'},
  cylinder: {min: -10, max: 0, step: 0.25, message: 'Enter −10.00 to 0, in steps of 0.25'},
  axis: {min: 0, max: 180, step: 1, message: 'Enter an axis from 0 to 180'},
  add: {min: 0.25, max: 5, step: 0.25, message: 'Enter +0.25 to +5.00, in steps of 0.25'},
  prism: {min: 0.25, max: 20, step: 0.25, message: 'Enter 0.25 to 20.00, in steps of 0.25'},
  pressure: {min: 1, max: 80, step: 1, message: 'Enter 1 to 80 mmHg'},
  pupillaryDistance: {min: 40, max: 80, step: 0.5, message: 'Enter 40 to 80 mm, in steps of 0.5'},
};

const EYE_FORMATTERS = {
  sphere: ({sphere}) => formatSphere(sphere),
  cylinder: ({cylinder}) => formatCylinder(cylinder),
  axis: ({axis}) => formatAxis(axis),
  acuity: ({acuity}) => formatAcuity(acuity),
  add: ({add}) => formatDioptres(add),
  prism: formatPrism,
};

function createEyeMeasurements(kinds) {
  return EYES.flatMap((eye) =>
    kinds.map((kind) => ({
      kind,
      eye,
      name: `${eye.key}.${kind}`,
      label: `${eye.name} ${kind}`,
      format: (exam) => EYE_FORMATTERS[kind](exam[eye.key]),
    })),
  );
}

/** Each list is in the order of entry. `name` is the path in an exam, and `format(exam)` gives the text or null. */
export const REFRACTION_MEASUREMENTS = createEyeMeasurements(['sphere', 'cylinder', 'axis', 'acuity']);

export const PRESSURE_MEASUREMENTS = EYES.map((eye) => ({
  kind: 'pressure',
  eye,
  name: eye.pressureField,
  label: `${eye.name} pressure`,
  format: (exam) => formatPressure(exam[eye.pressureField]),
}));

export const PUPILLARY_DISTANCE_MEASUREMENT = {
  kind: 'pupillaryDistance',
  name: 'pupillaryDistance',
  label: 'Pupillary distance',
  format: (exam) => formatPupillaryDistance(exam.pupillaryDistance),
};

export const OPTIONAL_MEASUREMENTS = [
  ...createEyeMeasurements(['add']),
  ...createEyeMeasurements(['prism']),
  PUPILLARY_DISTANCE_MEASUREMENT,
];

const MEASUREMENTS = [...REFRACTION_MEASUREMENTS, ...PRESSURE_MEASUREMENTS, ...OPTIONAL_MEASUREMENTS];

export const FIELD_NAMES = [...MEASUREMENTS.map(({name}) => name), 'od.prismBase', 'os.prismBase', 'notes'];

const EMPTY_EYE = {sphere: null, cylinder: null, axis: null, acuity: null, add: null, prism: null, prismBase: null};

export const EMPTY_EXAM = {od: EMPTY_EYE, os: EMPTY_EYE, iopOd: null, iopOs: null, pupillaryDistance: null, notes: ''};

export function getExamValues({od, os, iopOd, iopOs, pupillaryDistance, notes}) {
  return {od, os, iopOd, iopOs, pupillaryDistance, notes};
}

export function hasAnyMeasurement(exam, measurements = MEASUREMENTS) {
  return measurements.some(({name}) => isMeasured(get(exam, name)));
}

/** Returns `eye` with its cylinder in minus form: +1.00 +2.00 × 090 gives +3.00 −2.00 × 180. */
export function transposeToMinusCylinder(eye) {
  const {sphere, cylinder, axis} = eye;
  if (!(cylinder > 0)) {
    return eye;
  }
  const isValidAxis = isMeasured(axis) && axis <= RANGES.axis.max;
  return {
    ...eye,
    sphere: isMeasured(sphere) ? sphere + cylinder : null,
    cylinder: -cylinder,
    axis: isValidAxis ? (axis + 90) % 180 || 180 : axis,
  };
}

/** Returns the measurement after `current` in `measurements`. An eye without a cylinder has no axis to enter. */
export function getNextMeasurement(measurements, current, exam) {
  return measurements
    .slice(measurements.indexOf(current) + 1)
    .find(({kind, eye}) => kind !== 'axis' || exam[eye.key].cylinder);
}

/** Returns one line for each value that differs between two versions of an exam. */
export function describeChanges(before, after) {
  const lines = MEASUREMENTS.filter(({format}) => format(before) !== format(after)).map(
    ({label, format}) => `${label}: ${format(after) ?? 'removed'} (was ${format(before) ?? 'blank'})`,
  );
  return before.notes === after.notes ? lines : [...lines, 'Notes changed'];
}
