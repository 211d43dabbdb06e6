import {View} from 'react-native';
import {Card, Column, Icon, Text, Touchable} from '../components';
import {createStyles} from '../theme';
import {formatPhoneNumber} from '../utilities/PhoneNumbers';
import {SIDE_LABELS, SIDES} from './sides';

export const DETAIL_FIELDS = [
  {name: 'fullName', label: 'Name', format: (value) => value},
  {name: 'email', label: 'Email', format: (value) => value || 'None'},
  {name: 'phone', label: 'Phone', format: (value) => value || 'None', group: formatPhoneNumber},
  {name: 'archived', label: 'Status', format: (value) => (value ? 'Archived' : 'Current')},
];

function DetailChoice({text, groupedText, side, isSelected, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${SIDE_LABELS[side]}: ${text}`}
      style={[styles.choice, isSelected && styles.selectedChoice]}
      onPress={onPress}
    >
      <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'primary' : 'textSecondary'} />
      <View style={styles.side}>
        <Text variant="caption">{SIDE_LABELS[side]}</Text>
        <Text>{groupedText}</Text>
      </View>
    </Touchable>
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
            <Text variant="label" color="textSecondary">
              {texts[0] === texts[1] ? `${label}, same on both` : label}
            </Text>
            {texts[0] === texts[1] ? (
              <Text>{group(texts[0])}</Text>
            ) : (
              <Column gap="sm" role="radiogroup" aria-label={label}>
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
              </Column>
            )}
          </Column>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({colors, radius, sizes, spacing}) => ({
  side: {flex: 1, minWidth: 0},
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedChoice: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
}));
