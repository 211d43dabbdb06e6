import {useMemo, useRef, useState} from 'react';
import {Animated, ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text, useRefreshControl} from '../../components';
import {createStyles} from '../../theme';
import {formatHour} from '../../utilities/DateTime';
import {ColumnHeader} from './ColumnHeader';
import {buildTimeAxis} from './layout';
import {TimelineColumn} from './TimelineColumn';

const GUTTER_WIDTH = 52;
const PREFERRED_COLUMN_WIDTH = 150;
// The part of a third column that shows tells the user that the timeline scrolls sideways.
const MIN_VISIBLE_COLUMN_COUNT = 2.1;
const HEIGHT_ABOVE_INITIAL_TIME = 130;
const NOW_LABEL_HEIGHT = 20;

function getColumnWidth(availableWidth, columnCount) {
  const evenWidth = availableWidth / columnCount;
  return Math.max(evenWidth, Math.min(PREFERRED_COLUMN_WIDTH, availableWidth / MIN_VISIBLE_COLUMN_COUNT));
}

function TimeLabels({axis, nowOffset, width}) {
  const styles = useStyles();
  const labelHeight = NOW_LABEL_HEIGHT * useWindowDimensions().fontScale;
  const overlapsNowLabel = (time) => nowOffset !== null && Math.abs(axis.getOffset(time) - nowOffset) < labelHeight;
  const hourMarks = axis.hourMarks.filter(({time}) => !overlapsNowLabel(time));
  return (
    <View aria-hidden style={{width}}>
      {hourMarks.map(({time, hour}) => (
        <Text key={time} variant="caption" style={[styles.hourLabel, {top: axis.getOffset(time)}]}>
          {formatHour(hour)}
        </Text>
      ))}
      {nowOffset !== null && (
        <View style={[styles.nowLabel, {top: nowOffset + 1 - labelHeight / 2, height: labelHeight}]}>
          <Text variant="captionStrong" color="surface">
            Now
          </Text>
        </View>
      )}
    </View>
  );
}

/** One `date` with a column per optometrist. It opens at `now` if that is on the axis; give it `key={date}`. */
export function Timeline({date, timeZone, now, columns, onOpenVisit, onBook, onOpenAvailability, onRefresh}) {
  const styles = useStyles();
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [headerOffset] = useState(() => Animated.multiply(scrollX, -1));
  const [trackScroll] = useState(() =>
    Animated.event([{nativeEvent: {contentOffset: {x: scrollX}}}], {useNativeDriver: true}),
  );
  const axis = useMemo(() => buildTimeAxis({date, timeZone, columns, fontScale}), [date, timeZone, columns, fontScale]);
  const gutterWidth = GUTTER_WIDTH * Math.max(1, fontScale);
  const width = getColumnWidth(windowWidth - insets.left - insets.right - gutterWidth, columns.length);
  const nowOffset = now >= axis.start && now <= axis.end ? axis.getOffset(now) : null;

  function scrollToNow() {
    if (!hasScrolledRef.current && nowOffset !== null) {
      scrollRef.current.scrollTo({y: Math.max(0, nowOffset - HEIGHT_ABOVE_INITIAL_TIME), animated: false});
    }
    hasScrolledRef.current = true;
  }

  return (
    <View style={styles.timeline}>
      <View style={[styles.header, {paddingLeft: gutterWidth}]}>
        <View style={styles.headerViewport}>
          <Animated.View style={[styles.row, {transform: [{translateX: headerOffset}]}]}>
            {columns.map((column) => (
              <ColumnHeader
                key={column.optometristId}
                column={column}
                onPress={onOpenAvailability}
                numberOfLines={2}
                style={{width}}
              />
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={scrollToNow}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.row, {height: axis.height}]}>
          <TimeLabels axis={axis} nowOffset={nowOffset} width={gutterWidth} />
          <Animated.FlatList
            horizontal
            data={columns}
            keyExtractor={(column) => column.optometristId}
            getItemLayout={(_, index) => ({length: width, offset: width * index, index})}
            renderItem={({item}) => (
              <TimelineColumn column={item} {...{axis, nowOffset, width, date, timeZone, onOpenVisit, onBook}} />
            )}
            initialNumToRender={3}
            windowSize={5}
            onScroll={trackScroll}
            scrollEventThrottle={16}
            bounces={false}
            showsHorizontalScrollIndicator={false}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  timeline: {flex: 1, backgroundColor: colors.surface},
  row: {flexDirection: 'row'},
  header: {borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider},
  headerViewport: {overflow: 'hidden'},
  content: {paddingTop: spacing.md, paddingBottom: spacing.xl},
  hourLabel: {position: 'absolute', right: 6, marginTop: -spacing.sm},
  nowLabel: {
    position: 'absolute',
    right: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.error,
  },
}));
