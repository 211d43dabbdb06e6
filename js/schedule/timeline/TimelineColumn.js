import {memo} from 'react';
import {Pressable, View} from 'react-native';
import {Text} from '../../components';
import {createStyles, spacing} from '../../theme';
import {useConnection} from '../../utilities/ConnectionContext';
import {formatTime} from '../../utilities/DateTime';
import {assignLanes, clampPeriod, getFreeCells, toPeriod} from './layout';
import {TimeOffBlock} from './TimeOffBlock';
import {VisitBlock} from './VisitBlock';

const MIN_FREE_CELL_HEIGHT = 24;

function Background({column, axis, nowOffset}) {
  const styles = useStyles();
  const periods = [...column.working, ...column.timeOff].map((period) => clampPeriod(toPeriod(period), axis));
  return (
    <>
      {periods
        .filter(({start, end}) => start < end)
        .map((period, index) => (
          <View key={index} style={[styles.layer, styles.working, axis.getFrame(period)]} />
        ))}
      {axis.hourMarks.map(({time}) => (
        <View key={time} style={[styles.layer, styles.hourLine, {top: axis.getOffset(time)}]} />
      ))}
      {nowOffset !== null && <View style={[styles.layer, styles.nowLine, {top: nowOffset}]} />}
      {column.working.length === 0 && column.timeOff.length === 0 && (
        <Text variant="caption" style={styles.closedLabel}>
          Not working
        </Text>
      )}
    </>
  );
}

function FreeCell({label, frame, onPress}) {
  const styles = useStyles();
  const {isOffline} = useConnection();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isOffline}
      onPress={onPress}
      style={({pressed}) => [styles.layer, frame, pressed && styles.pressedCell]}
    />
  );
}

export const TimelineColumn = memo(function Column({
  column,
  axis,
  nowOffset,
  width,
  date,
  timeZone,
  onOpenVisit,
  onBook,
}) {
  const styles = useStyles();
  const {optometristId, optometristName} = column;
  const placedVisits = assignLanes(column.visits);
  const freeCells = column.active ? getFreeCells(clampPeriod(axis, axis.day), placedVisits) : [];
  // In time order, which is the order in which a screen reader meets them.
  const items = [
    ...placedVisits,
    ...freeCells.filter((cell) => axis.getFrame(cell).height >= MIN_FREE_CELL_HEIGHT),
  ].sort((first, second) => first.start - second.start);

  function renderTimeOff(timeOff) {
    const frame = axis.getFrame(clampPeriod(toPeriod(timeOff), axis));
    return frame.height > 0 && <TimeOffBlock key={timeOff.id} {...{timeOff, frame, width, date, timeZone}} />;
  }

  function renderItem({visit, laneIndex, laneCount, ...period}) {
    const frame = axis.getFrame(period);
    return visit ? (
      <VisitBlock
        key={visit.id}
        {...{visit, frame, laneIndex, laneCount, timeZone}}
        onPress={() => onOpenVisit(visit)}
      />
    ) : (
      <FreeCell
        key={period.start}
        label={`Book ${formatTime(period.start, timeZone)} with ${optometristName}`}
        frame={frame}
        onPress={() => onBook({optometristId, startAt: new Date(period.start).toISOString()})}
      />
    );
  }

  return (
    <View role="group" aria-label={optometristName} style={[styles.column, {width, height: axis.height}]}>
      <Background column={column} axis={axis} nowOffset={nowOffset} />
      <View style={styles.items}>
        {column.timeOff.map(renderTimeOff)}
        {items.map(renderItem)}
      </View>
      {nowOffset !== null && <View style={[styles.layer, styles.nowLine, styles.nowLineOverlay, {top: nowOffset}]} />}
    </View>
  );
});

const useStyles = createStyles(({colors, isDark, radius}) => ({
  // Closed hours, which are darker than working time in both themes.
  column: {
    backgroundColor: isDark ? colors.background : colors.neutralTint,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
  items: {flex: 1, marginLeft: 2, marginRight: spacing.xs},
  layer: {position: 'absolute', left: 0, right: 0},
  working: {backgroundColor: colors.surface},
  hourLine: {height: 1, backgroundColor: colors.divider},
  nowLine: {height: 2, backgroundColor: colors.error},
  // Continues the line across visits, translucent so that their text stays legible.
  nowLineOverlay: {opacity: 0.22, pointerEvents: 'none'},
  closedLabel: {position: 'absolute', top: spacing.sm, left: spacing.md},
  pressedCell: {borderRadius: radius.sm, backgroundColor: colors.primaryTint},
}));
