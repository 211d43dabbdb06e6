import {get, useFormState, useWatch} from 'react-hook-form';
import {Column, FieldError, Text, Tile, TileGrid} from '../components';
import {createStyles} from '../theme';
import {capitalizeText} from '../utilities/Formatting';

const MEASURED_FIELDS = ['od', 'os', 'iopOd', 'iopOs', 'pupillaryDistance'];
// A no-break space keeps an empty tile as high as a filled one.
const EMPTY_LABEL = '\u00a0';

/** Watches the measurements only, so that typing a note does not render the tiles again. */
export function useMeasuredValues() {
  const values = useWatch({name: MEASURED_FIELDS});
  return Object.fromEntries(MEASURED_FIELDS.map((name, index) => [name, values[index]]));
}

/** A captioned tile for each of `measurements`, above their errors. */
export function MeasurementGrid({
  measurements,
  activeMeasurement,
  onSelect,
  getCaption = ({kind}) => capitalizeText(kind),
  getCaptionColor = () => 'textSecondary',
}) {
  const styles = useStyles();
  const exam = useMeasuredValues();
  const {errors} = useFormState({name: measurements.map(({name}) => name)});
  const getError = ({name}) => get(errors, name)?.message;

  return (
    <>
      <TileGrid columns={measurements.length} minTileWidth={measurements.length > 2 ? 56 : 88}>
        {measurements.map((measurement) => (
          <Column key={measurement.name} gap="xs">
            <Text variant="captionStrong" color={getCaptionColor(measurement)} align="center" aria-hidden>
              {getCaption(measurement)}
            </Text>
            <Tile
              label={measurement.format(exam) ?? EMPTY_LABEL}
              aria-label={`${measurement.label}, ${measurement.format(exam) ?? 'not entered'}`}
              active={measurement === activeMeasurement}
              style={[styles.tile, getError(measurement) && styles.invalid]}
              onPress={() => onSelect(measurement)}
            />
          </Column>
        ))}
      </TileGrid>
      {measurements.filter(getError).map((measurement) => (
        <FieldError key={measurement.name} message={`${measurement.label}: ${getError(measurement)}`} />
      ))}
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  tile: {paddingHorizontal: 0},
  invalid: {borderColor: colors.error, borderWidth: 2},
}));
