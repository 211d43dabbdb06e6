import {Fragment} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Column, Divider, Row, Text} from '../components';
import {enteredInErrorStyles} from '../patients/enteredInError';
import {createStyles} from '../theme';
import {
  EYES,
  formatAcuity,
  formatAxis,
  formatCylinder,
  formatDioptres,
  formatPrism,
  formatSphere,
  NOT_MEASURED,
} from './formatting';

// Window widths, at a font scale of 1, from which the eye's full label and the four columns fit.
const MIN_WIDTH_FOR_FULL_LABELS = 380;
const MIN_WIDTH_FOR_TABLE = 310;
// A longer acuity, such as '20/30 −2', moves to the second table.
const MAX_INLINE_ACUITY_LENGTH = 5;

const DEFAULT_FLEX = 3;

const MAIN_COLUMNS = [
  {label: 'Sphere', format: (eye) => formatSphere(eye.sphere)},
  {label: 'Cylinder', format: (eye) => formatCylinder(eye.cylinder)},
  {label: 'Axis', flex: 2, format: (eye) => (eye.cylinder ? formatAxis(eye.axis) : null)},
];

const ACUITY_COLUMN = {label: 'Acuity', format: (eye) => formatAcuity(eye.acuity), isOptional: true};

const EXTRA_COLUMNS = [
  {label: 'Add', format: (eye) => formatDioptres(eye.add), isOptional: true},
  {label: 'Prism', flex: 5, format: formatPrism, isOptional: true},
];

function describeEye(eye, columns, values) {
  return [eye.label, ...columns.map(({label, format}) => `${label} ${format(values) ?? 'not measured'}`)].join(', ');
}

const sumFlex = (columns) => columns.reduce((sum, {flex = DEFAULT_FLEX}) => sum + flex, 0);

/** `spacerFlex` leaves room after the last column, which aligns the columns with those of a wider table. */
function Table({columns, eyeValues, hasFullLabels, valueStyle, spacerFlex = 0}) {
  const styles = useStyles();
  const labelStyle = hasFullLabels ? styles.fullLabel : styles.shortLabel;
  return (
    <Column gap="sm">
      <Row gap="none" aria-hidden>
        <View style={labelStyle} />
        {columns.map(({label, flex = DEFAULT_FLEX}) => (
          <Text key={label} variant="captionStrong" color="textSecondary" align="right" style={{flex}}>
            {label}
          </Text>
        ))}
        <View style={{flex: spacerFlex}} />
      </Row>
      {EYES.map((eye) => (
        <Fragment key={eye.key}>
          <Divider bold />
          <Row gap="none" accessible role="group" aria-label={describeEye(eye, columns, eyeValues[eye.key])}>
            <Text variant="label" color={eye.color} style={labelStyle}>
              {hasFullLabels ? eye.label : eye.abbreviation}
            </Text>
            {columns.map(({label, format, flex = DEFAULT_FLEX}) => (
              <Text key={label} variant="bodyStrong" align="right" tabular style={[{flex}, valueStyle]}>
                {format(eyeValues[eye.key]) ?? NOT_MEASURED}
              </Text>
            ))}
            <View style={{flex: spacerFlex}} />
          </Row>
        </Fragment>
      ))}
    </Column>
  );
}

function EyeLists({columns, eyeValues, valueStyle}) {
  return EYES.map((eye) => (
    <Column key={eye.key} gap="xs">
      <Text variant="bodyStrong" color={eye.color}>
        {eye.label}
      </Text>
      {columns.map(({label, format}) => (
        <Row key={label} justify="space-between" wrap>
          <Text color="textSecondary">{label}</Text>
          <Text variant="bodyStrong" tabular style={valueStyle}>
            {format(eyeValues[eye.key]) ?? NOT_MEASURED}
          </Text>
        </Row>
      ))}
    </Column>
  ));
}

/** The values of both eyes, for a Card. Acuity, add and prism appear only when an eye has them. */
export function RefractionTable({od, os, struckThrough = false}) {
  const {width, fontScale} = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const isAcuityInline = [od, os].every(({acuity}) => (acuity?.length ?? 0) <= MAX_INLINE_ACUITY_LENGTH);
  const columnGroups = isAcuityInline
    ? [[...MAIN_COLUMNS, ACUITY_COLUMN], EXTRA_COLUMNS]
    : [MAIN_COLUMNS, [ACUITY_COLUMN, ...EXTRA_COLUMNS]];
  const [mainColumns, extraColumns] = columnGroups.map((columns) =>
    columns.filter(({format, isOptional}) => !isOptional || format(od) || format(os)),
  );
  const sharedProps = {eyeValues: {od, os}, valueStyle: struckThrough && enteredInErrorStyles.struckThrough};

  if (scaledWidth < MIN_WIDTH_FOR_TABLE) {
    return <EyeLists columns={[...mainColumns, ...extraColumns]} {...sharedProps} />;
  }
  const hasFullLabels = scaledWidth >= MIN_WIDTH_FOR_FULL_LABELS;
  return (
    <Column gap="lg">
      <Table columns={mainColumns} hasFullLabels={hasFullLabels} {...sharedProps} />
      {extraColumns.length > 0 && (
        <Table
          columns={extraColumns}
          spacerFlex={Math.max(0, sumFlex(mainColumns) - sumFlex(extraColumns))}
          hasFullLabels={hasFullLabels}
          {...sharedProps}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(() => ({
  fullLabel: {width: '23%'},
  shortLabel: {width: '10%'},
}));
