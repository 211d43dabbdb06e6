import {useWindowDimensions, View} from 'react-native';
import {Column, Row, Text} from '../components';
import {createStyles, spacing} from '../theme';
import {formatDateAs, formatMonthDay} from '../utilities/PlainDate';
import {BarRow} from './BarRow';

const PLOT_HEIGHT = 120;
// The width of "100%" in the caption font.
const MIN_COLUMN_WIDTH = 36;
const HORIZONTAL_PADDING = 4 * spacing.lg;

function WeekColumn({weekStart, bar, isCurrent}) {
  const styles = useStyles();
  const dateProps = isCurrent ? {variant: 'captionStrong', color: 'primary'} : {variant: 'caption'};
  return (
    <>
      <View style={styles.plot}>
        <Text variant="captionStrong" color="text" tabular>
          {bar.text}
        </Text>
        <View style={[styles.bar, styles.track]}>
          <View style={[styles.bar, isCurrent && styles.currentBar, {height: bar.fraction * PLOT_HEIGHT}]} />
        </View>
      </View>
      <Text {...dateProps} align="center">
        {formatDateAs(weekStart, 'MMM[\n]D')}
      </Text>
    </>
  );
}

/** One column per week, or one row per week where the columns' text would not fit. */
export function WeekChart({weekStarts, currentWeekStart, bars}) {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const hasColumns = (width - HORIZONTAL_PADDING) / weekStarts.length >= MIN_COLUMN_WIDTH * fontScale;

  const weeks = weekStarts.map((weekStart, index) => {
    const bar = bars[index];
    const isCurrent = weekStart === currentWeekStart;
    const label = isCurrent ? 'This week' : `Week of ${formatMonthDay(weekStart)}`;
    return (
      <View
        key={weekStart}
        accessible
        role="img"
        aria-label={`${label}: ${bar.spokenText}`}
        style={hasColumns ? styles.column : styles.row}
      >
        {hasColumns ? (
          <WeekColumn weekStart={weekStart} bar={bar} isCurrent={isCurrent} />
        ) : (
          <BarRow label={label} bar={bar} />
        )}
      </View>
    );
  });

  if (!hasColumns) {
    return <Column>{weeks}</Column>;
  }
  return (
    <>
      <Row gap="none" align="flex-end">
        {weeks}
      </Row>
      <Row aria-hidden>
        <View style={[styles.swatch, styles.currentBar]} />
        <Text variant="caption">This week</Text>
      </Row>
    </>
  );
}

const useStyles = createStyles(({colors, radius}) => ({
  column: {flex: 1, gap: spacing.xs},
  row: {flexDirection: 'row'},
  plot: {
    alignItems: 'center',
    gap: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  bar: {borderTopLeftRadius: radius.sm, borderTopRightRadius: radius.sm, backgroundColor: colors.primary},
  track: {width: '64%', height: PLOT_HEIGHT, justifyContent: 'flex-end', backgroundColor: colors.neutralTint},
  currentBar: {backgroundColor: colors.primaryTint, borderWidth: 1.5, borderColor: colors.primary},
  swatch: {width: spacing.md, height: spacing.md, borderRadius: spacing.xs},
}));
