import {Card, Detail, SectionHeader} from '../components';
import {isMeasured} from '../exams/formatting';

const hasEyeValue =
  (predicate) =>
  ({od, os}) =>
    [od, os].some(predicate);

// Each line says what a value is, never what it implies about the patient's eyes.
const EXPLANATIONS = [
  {term: 'OD and OS', text: 'OD is your right eye, OS your left.'},
  {term: 'Sphere', text: 'The main power of the lens.'},
  {term: 'Plano', text: 'No sphere power.', appliesTo: hasEyeValue(({sphere}) => sphere === 0)},
  {term: 'Cylinder', text: 'Extra power in one direction of the lens.'},
  {term: 'DS', text: 'No cylinder power.', appliesTo: hasEyeValue(({cylinder}) => cylinder === 0)},
  {term: 'Axis', text: 'The angle of that direction, in degrees.'},
  {term: 'Add', text: 'Extra power for reading and close work.', appliesTo: hasEyeValue(({add}) => isMeasured(add))},
  {
    term: 'Prism',
    text: 'How far the lens shifts the image.',
    appliesTo: hasEyeValue(({prism}) => isMeasured(prism)),
  },
  {
    term: 'Pupillary distance',
    text: 'The distance between your pupils.',
    appliesTo: ({pupillaryDistance}) => isMeasured(pupillaryDistance),
  },
];

export function ValueExplanations({prescription}) {
  return (
    <Card>
      <SectionHeader title="What the values mean" />
      {EXPLANATIONS.filter(({appliesTo}) => appliesTo?.(prescription) ?? true).map(({term, text}) => (
        <Detail key={term} label={term}>
          {text}
        </Detail>
      ))}
    </Card>
  );
}
