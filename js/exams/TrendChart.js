import {Fragment, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Circle, Line, Polyline, Rect, Text as SvgText} from 'react-native-svg';
import {Card, Icon, Row, Text} from '../components';
import {useTheme} from '../theme';
import {formatDate} from '../utilities/PlainDate';
import {getDateFraction, getDateLabels, getEyeSeries, getValueTicks} from './chartLayout';
import {EYES} from './formatting';

const PLOT_HEIGHT = 104;
const MARKER_RADIUS = 4;
const MAX_FONT_SCALE = 1.5;

function Series({eye, coordinates}) {
  const color = useTheme().colors[eye.color];
  // The eyes differ in line and marker as well as in colour.
  const isLeftEye = eye.key === 'os';
  return (
    <>
      <Polyline
        points={coordinates.map(({x, y}) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeDasharray={isLeftEye ? '5 4' : undefined}
      />
      {coordinates.map(({x, y}, index) =>
        isLeftEye ? (
          <Rect
            key={index}
            x={x - MARKER_RADIUS}
            y={y - MARKER_RADIUS}
            width={2 * MARKER_RADIUS}
            height={2 * MARKER_RADIUS}
            fill={color}
          />
        ) : (
          <Circle key={index} cx={x} cy={y} r={MARKER_RADIUS} fill={color} />
        ),
      )}
    </>
  );
}

function Plot({width, points, series, steps, formatValue}) {
  const {colors, typography} = useTheme();
  const fontSize = typography.caption.fontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const labelProps = {fontSize, fontFamily: typography.caption.fontFamily, fill: colors.textSecondary};
  const ticks = getValueTicks(
    series.flatMap(({values}) => values.map(({value}) => value)),
    steps,
  );
  const gridLeft = fontSize * (0.6 * Math.max(...ticks.map((tick) => formatValue(tick).length)) + 0.5);
  const plotLeft = gridLeft + fontSize;
  const plotWidth = width - plotLeft - 2 * fontSize;
  const getX = (fraction) => plotLeft + fraction * plotWidth;
  const getY = (value) => fontSize + (PLOT_HEIGHT * (ticks.at(-1) - value)) / (ticks.at(-1) - ticks[0]);

  return (
    <Svg width={width} height={PLOT_HEIGHT + 3 * fontSize}>
      {ticks.map((tick) => (
        <Fragment key={tick}>
          <Line x1={gridLeft} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.divider} />
          <SvgText x={0} y={getY(tick) + fontSize / 3} {...labelProps}>
            {formatValue(tick)}
          </SvgText>
        </Fragment>
      ))}
      {getDateLabels(points, (4 * fontSize) / plotWidth).map(({fraction, text}) => (
        <SvgText key={fraction} x={getX(fraction)} y={PLOT_HEIGHT + 2.7 * fontSize} textAnchor="middle" {...labelProps}>
          {text}
        </SvgText>
      ))}
      {[...series].reverse().map(({eye, values}) => (
        <Series
          key={eye.key}
          eye={eye}
          coordinates={values.map(({date, value}) => ({x: getX(getDateFraction(points, date)), y: getY(value)}))}
        />
      ))}
    </Svg>
  );
}

/** Both eyes over time. `points` are `{date, od, os}`, earliest first; `steps` are the possible gridline intervals. */
export function TrendChart({title, unit, points, steps, formatValue = String}) {
  const [width, setWidth] = useState(0);
  const series = EYES.map((eye) => ({eye, values: getEyeSeries(points, eye.key)})).filter(({values}) => values.length);
  const description = series.map(
    ({eye, values}) =>
      `${eye.name} eye: ${values.map(({date, value}) => `${formatValue(value)} on ${formatDate(date)}`).join(', ')}`,
  );

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="rowTitle" role="heading" aria-level={2}>
          {title} <Text variant="secondary">{unit}</Text>
        </Text>
        <Row gap="md" wrap>
          {series.map(({eye, values}) => (
            <Row key={eye.key} gap="xs">
              <Icon name={eye.key === 'os' ? 'square' : 'circle'} size={10} color={eye.color} />
              <Text variant="label" color={eye.color} tabular>
                {`${eye.abbreviation} ${formatValue(values.at(-1).value)}`}
              </Text>
            </Row>
          ))}
        </Row>
      </Row>
      <View
        accessible
        role="img"
        aria-label={[`${title} chart`, ...description].join('. ')}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && <Plot {...{width, points, series, steps, formatValue}} />}
      </View>
    </Card>
  );
}
