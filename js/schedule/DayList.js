import {SectionList} from 'react-native';
import {Card, Column, Text, useRefreshControl} from '../components';
import {createStyles} from '../theme';
import {ColumnHeader} from './timeline/ColumnHeader';
import {VisitRow} from './VisitRow';
import {describeTimeOff, formatVisitTime} from './visitText';

function ColumnSummary({column, date, timeZone, onOpenAvailability}) {
  const hours = column.working.map((period) => formatVisitTime(period, timeZone)).join(',\n');
  return (
    <Column gap="none">
      <ColumnHeader column={column} onPress={onOpenAvailability} />
      <Text variant="secondary">{hours ? `Working\n${hours}` : 'Not working'}</Text>
      {column.timeOff.map((timeOff) => (
        <Text key={timeOff.id} variant="secondary">
          {describeTimeOff(timeOff, date, timeZone)}
        </Text>
      ))}
    </Column>
  );
}

/** The day as one list per optometrist, for text too large for the timeline. */
export function DayList({date, timeZone, columns, onOpenVisit, onOpenAvailability, onRefresh}) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <SectionList
      sections={columns.map((column) => ({key: column.optometristId, column, data: column.visits}))}
      renderSectionHeader={({section}) => (
        <ColumnSummary column={section.column} {...{date, timeZone, onOpenAvailability}} />
      )}
      renderItem={({item}) => (
        <Card padded={false} style={styles.visit}>
          <VisitRow visit={item} onPress={onOpenVisit} />
        </Card>
      )}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({spacing}) => ({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  visit: {marginVertical: spacing.xs, paddingHorizontal: spacing.lg},
}));
