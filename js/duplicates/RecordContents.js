import {StyleSheet, View} from 'react-native';
import {Card, Column, Divider, Row, Text} from '../components';
import {spacing} from '../theme';
import {getDateInZone} from '../utilities/DateTime';
import {formatCount} from '../utilities/Formatting';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {SIDE_LABELS, SIDES} from './sides';

const joinLines = (lines) => lines.filter(Boolean).join('\n') || 'None';
const formatNonZeroCount = (count, ...nouns) => count > 0 && formatCount(count, ...nouns);

function describeContents(summary, timeZone) {
  const formatDay = (instant) => formatDate(getDateInZone(instant, timeZone));
  return {
    Added: formatDay(summary.patient.createdAt),
    Logins: joinLines([summary.accountEmail, ...summary.guardianEmails.map((email) => `${email} (guardian)`)]),
    Visits: joinLines([
      formatNonZeroCount(summary.visitCount, 'visit'),
      formatNonZeroCount(summary.upcomingVisitCount, 'upcoming', 'upcoming'),
      summary.lastVisitAt && `Last ${formatDay(summary.lastVisitAt)}`,
    ]),
    Care: joinLines([
      formatNonZeroCount(summary.examCount, 'exam'),
      formatNonZeroCount(summary.historyCount, 'history entry', 'history entries'),
      formatNonZeroCount(summary.planCount, 'plan'),
      formatNonZeroCount(summary.prescriptionCount, 'prescription'),
    ]),
  };
}

export function RecordContents({comparison}) {
  const {timeZone} = useSession();
  const contents = SIDES.map((side) => describeContents(comparison[side], timeZone));
  return (
    <Card>
      <Row aria-hidden>
        {SIDES.map((side) => (
          <Text key={side} variant="bodyStrong" style={styles.side}>
            {SIDE_LABELS[side]}
          </Text>
        ))}
      </Row>
      {Object.keys(contents[0]).map((label) => (
        <Column key={label} gap="xs">
          <Divider bold style={styles.divider} />
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Row align="flex-start">
            {SIDES.map((side, index) => (
              <View key={side} style={styles.side}>
                <Text variant="secondary" color="text" accessibilityHint={SIDE_LABELS[side]}>
                  {contents[index][label]}
                </Text>
              </View>
            ))}
          </Row>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({side: {flex: 1, minWidth: 0}, divider: {marginBottom: spacing.sm}});
