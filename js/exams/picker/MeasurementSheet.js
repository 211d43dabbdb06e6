import {get, useWatch} from 'react-hook-form';
import {Button, Column, FieldError, Row, Sheet, Text} from '../../components';
import {createStyles} from '../../theme';
import {isMeasured} from '../formatting';
import {getNextMeasurement, RANGES} from '../measurements';
import {useSetExamValues} from '../useSetExamValues';
import {MeasurementTiles} from './MeasurementTiles';

function getNextLabel(current, next) {
  return `Next: ${next.eye && next.eye === current.eye ? next.kind : next.label.toLowerCase()}`;
}

function getRangeError({kind}, value) {
  const range = RANGES[kind];
  // A plus cylinder is outside its range until it is transposed, and its tiles cannot exceed the magnitude.
  const isOutOfRange = range && kind !== 'cylinder' && isMeasured(value) && (value < range.min || value > range.max);
  return isOutOfRange ? range.message : undefined;
}

/** Edits `measurement` of the exam form, and then leads through the rest of `measurements`. `onSelect(null)` closes it. */
export function MeasurementSheet({measurements, measurement, lastExam, onSelect}) {
  const styles = useStyles();
  const exam = useWatch();
  const setExamValues = useSetExamValues();
  const {kind, name, eye, label, format} = measurement;
  const next = getNextMeasurement(measurements, measurement, exam);
  const lastText = lastExam && format(lastExam);
  const rangeError = getRangeError(measurement, get(exam, name));

  function clearValue() {
    setExamValues({[name]: null, ...(kind === 'prism' && {[`${eye.key}.prismBase`]: null})});
  }

  // Not done on each tap, since the tiles pass through 0 on the way from −1.00 to −0.75.
  function leaveMeasurement(nextMeasurement) {
    if (kind === 'cylinder' && !exam[eye.key].cylinder) {
      setExamValues({[`${eye.key}.axis`]: null});
    }
    onSelect(nextMeasurement);
  }

  const closeSheet = () => leaveMeasurement(null);

  return (
    <Sheet
      label={label}
      dimmed={false}
      onClose={closeSheet}
      footer={
        <Row wrap justify="space-between">
          <Button variant="text" compact label="Clear" style={styles.textButton} onPress={clearValue} />
          {next && <Button variant="text" compact label="Done" style={styles.textButton} onPress={closeSheet} />}
          <Button
            label={next ? getNextLabel(measurement, next) : 'Done'}
            disabled={Boolean(rangeError)}
            style={styles.nextButton}
            onPress={() => leaveMeasurement(next ?? null)}
          />
        </Row>
      }
    >
      <Row justify="space-between" wrap>
        <Column gap="none" style={styles.heading}>
          <Text variant="rowTitle" role="heading" aria-level={2} color={eye?.color}>
            {label}
          </Text>
          <Row>
            {rangeError ? (
              <Column flex={1}>
                <FieldError message={rangeError} />
              </Column>
            ) : (
              <Text variant="secondary">{lastText ? `Last exam ${lastText}` : 'Tap the tiles to enter it'}</Text>
            )}
          </Row>
        </Column>
        <Text variant="title" tabular aria-live="polite">
          {format(exam)}
        </Text>
      </Row>
      <MeasurementTiles key={name} measurement={measurement} exam={exam} lastExam={lastExam} onChange={setExamValues} />
    </Sheet>
  );
}

const useStyles = createStyles(({spacing}) => ({
  heading: {flexGrow: 1, flexShrink: 1},
  textButton: {paddingHorizontal: spacing.xs},
  nextButton: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm},
}));
