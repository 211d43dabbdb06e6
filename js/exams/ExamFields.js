import {useState} from 'react';
import {get, useFormContext} from 'react-hook-form';
import {Button, Card, Column, MultilineField, Notice, Row, SectionHeader, Text, useConfirm} from '../components';
import {createStyles} from '../theme';
import {MAX_NOTES_LENGTH} from './examSchema';
import {EYES, formatRefraction, isMeasured} from './formatting';
import {MeasurementGrid, useMeasuredValues} from './MeasurementGrid';
import {
  hasAnyMeasurement,
  OPTIONAL_MEASUREMENTS,
  PRESSURE_MEASUREMENTS,
  PUPILLARY_DISTANCE_MEASUREMENT,
  REFRACTION_MEASUREMENTS,
  transposeToMinusCylinder,
} from './measurements';
import {MeasurementSheet} from './picker/MeasurementSheet';
import {useSetExamValues} from './useSetExamValues';

// Acuity and pressure are findings of the day, and are never copied.
const LENS_FIELDS = ['sphere', 'cylinder', 'axis', 'add'];
const CARRIED_OVER_FIELDS = [
  ...EYES.flatMap(({key}) => [...LENS_FIELDS, 'prism', 'prismBase'].map((field) => `${key}.${field}`)),
  'pupillaryDistance',
];
const ROUTINE_MEASUREMENTS = [...REFRACTION_MEASUREMENTS, ...PRESSURE_MEASUREMENTS];

/** Returns a function that fills in `{name: value}` fields, after a question if that would replace entered ones. */
function useFillValues() {
  const {getValues} = useFormContext();
  const setExamValues = useSetExamValues();
  const confirm = useConfirm();
  return async function fillValues(values, message) {
    const replacesInput = Object.entries(values).some(
      ([name, value]) => isMeasured(getValues(name)) && getValues(name) !== value,
    );
    if (!replacesInput || (await confirm({title: 'Replace these values?', message, confirmLabel: 'Replace'}))) {
      setExamValues(values);
    }
  };
}

function EyeRow({eye, measurements, ...gridProps}) {
  return (
    <Column gap="xs">
      <Text variant="bodyStrong" color={eye.color}>
        {eye.label}
      </Text>
      <MeasurementGrid measurements={measurements.filter((item) => item.eye === eye)} {...gridProps} />
    </Column>
  );
}

function RefractionCard({lastExam, ...gridProps}) {
  const styles = useStyles();
  const exam = useMeasuredValues();
  const fillValues = useFillValues();

  function startFromLastExam() {
    const values = Object.fromEntries(CARRIED_OVER_FIELDS.map((name) => [name, get(lastExam, name)]));
    fillValues(values, 'The refraction you entered will be replaced by the last exam’s.');
  }

  function copyRightToLeft() {
    const values = Object.fromEntries(LENS_FIELDS.map((field) => [`os.${field}`, exam.od[field]]));
    fillValues(values, 'The left eye’s sphere, cylinder, axis and add will be replaced by the right eye’s.');
  }

  return (
    <Card>
      <Row gap="none" justify="space-between" wrap>
        <SectionHeader title="Refraction" />
        {lastExam && (
          <Button
            variant="text"
            compact
            icon="history"
            label="Start from last exam"
            style={styles.inlineAction}
            onPress={startFromLastExam}
          />
        )}
      </Row>
      {EYES.map((eye) => (
        <Column key={eye.key} gap="sm">
          <EyeRow eye={eye} measurements={REFRACTION_MEASUREMENTS} {...gridProps} />
          {exam[eye.key].cylinder > 0 && (
            <Notice
              icon="swap-horizontal"
              message={`Saved in minus form: ${formatRefraction(transposeToMinusCylinder(exam[eye.key]))}`}
            />
          )}
        </Column>
      ))}
      <Row>
        <Button
          variant="text"
          compact
          icon="content-copy"
          label="Copy right to left"
          disabled={!isMeasured(exam.od.sphere)}
          style={styles.inlineAction}
          onPress={copyRightToLeft}
        />
      </Row>
    </Card>
  );
}

function OptionalCard(gridProps) {
  const exam = useMeasuredValues();
  const [isOpen, setIsOpen] = useState(false);
  const title = 'Add, prism and PD';

  if (!isOpen && !hasAnyMeasurement(exam, OPTIONAL_MEASUREMENTS)) {
    return <Button variant="tonal" icon="chevron-down" label={title} onPress={() => setIsOpen(true)} />;
  }
  return (
    <Card>
      <SectionHeader title={title} />
      {EYES.map((eye) => (
        <EyeRow key={eye.key} eye={eye} measurements={OPTIONAL_MEASUREMENTS} {...gridProps} />
      ))}
      <MeasurementGrid measurements={[PUPILLARY_DISTANCE_MEASUREMENT]} getCaption={({label}) => label} {...gridProps} />
    </Card>
  );
}

/** The measurements and notes of an exam form. `lastExam` offers its refraction as a starting point. */
export function ExamFields({lastExam}) {
  const [activeMeasurement, setActiveMeasurement] = useState(null);
  const gridProps = {activeMeasurement, onSelect: setActiveMeasurement};

  return (
    <>
      <RefractionCard lastExam={lastExam} {...gridProps} />
      <Card>
        <SectionHeader title="Eye pressure" />
        <MeasurementGrid
          measurements={PRESSURE_MEASUREMENTS}
          getCaption={({eye}) => eye.label}
          getCaptionColor={({eye}) => eye.color}
          {...gridProps}
        />
      </Card>
      <OptionalCard {...gridProps} />
      <MultilineField name="notes" label="Notes" hint="Only staff can read these." limit={MAX_NOTES_LENGTH} optional />
      {activeMeasurement && (
        <MeasurementSheet
          measurements={ROUTINE_MEASUREMENTS.includes(activeMeasurement) ? ROUTINE_MEASUREMENTS : OPTIONAL_MEASUREMENTS}
          measurement={activeMeasurement}
          lastExam={lastExam}
          onSelect={setActiveMeasurement}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({inlineAction: {flexShrink: 1, marginVertical: -spacing.sm}}));
