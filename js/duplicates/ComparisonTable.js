import {useWindowDimensions, View} from 'react-native';
import {Card, Column, Divider, Icon, Row, Text, Touchable} from '../components';
import {createStyles} from '../theme';
import {getDateInZone} from '../utilities/DateTime';
import {formatCount} from '../utilities/Formatting';
import {formatPhoneNumber} from '../utilities/PhoneNumbers';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';

// With less room than this, times the font scale, the two choices stack.
const MIN_CHOICE_WIDTH = 150;

export const SIDES = ['record', 'duplicate'];
export const SIDE_LABELS = {record: 'Record A', duplicate: 'Record B'};

export const DETAIL_FIELDS = [
  {name: 'fullName', label: 'Name', format: (value) => value},
  {name: 'email', label: 'Email', format: (value) => value || 'None'},
  {name: 'phone', label: 'Phone', format: (value) => value || 'None', group: formatPhoneNumber},
  {name: 'archived', label: 'Status', format: (value) => (value ? 'Archived' : 'Current')},
];

function DetailChoice({text, groupedText, side, isSelected, onPress}) {
  const styles = useStyles();
  const flexBasis = MIN_CHOICE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${SIDE_LABELS[side]}: ${text}`}
      style={[styles.choice, {flexBasis}, isSelected && styles.selectedChoice]}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={20}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <View style={styles.side}>
        <Text variant="caption">{SIDE_LABELS[side]}</Text>
        <Text variant="secondary" color="text">
          {groupedText}
        </Text>
      </View>
    </Touchable>
  );
}

function RowLabel({children}) {
  return (
    <Text variant="label" color="textSecondary">
      {children}
    </Text>
  );
}

/** `selection` maps each field of DETAIL_FIELDS to the side whose value stays. */
export function DetailChoices({comparison, selection, onSelect}) {
  return (
    <Card>
      {DETAIL_FIELDS.map(({name, label, format, group = (text) => text}) => {
        const texts = SIDES.map((side) => format(comparison[side].patient[name]));
        return (
          <Column key={name} gap="xs">
            <RowLabel>{texts[0] === texts[1] ? `${label}, same on both` : label}</RowLabel>
            {texts[0] === texts[1] ? (
              <Text>{group(texts[0])}</Text>
            ) : (
              <Row wrap align="stretch" role="radiogroup" aria-label={label}>
                {SIDES.map((side, index) => (
                  <DetailChoice
                    key={side}
                    text={texts[index]}
                    groupedText={group(texts[index])}
                    side={side}
                    isSelected={selection[name] === side}
                    onPress={() => onSelect(name, side)}
                  />
                ))}
              </Row>
            )}
          </Column>
        );
      })}
    </Card>
  );
}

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
  const styles = useStyles();
  const {timeZone} = useSession();
  const contents = SIDES.map((side) => describeContents(comparison[side], timeZone));
  return (
    <Card>
      {Object.keys(contents[0]).map((label, rowIndex) => (
        <Column key={label} gap="xs">
          {rowIndex > 0 && <Divider />}
          <RowLabel>{label}</RowLabel>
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

const useStyles = createStyles(({colors, radius, sizes, spacing}) => ({
  side: {flex: 1, minWidth: 0},
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedChoice: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
}));
