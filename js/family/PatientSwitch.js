import {useState} from 'react';
import {View} from 'react-native';
import {useGetUnreadCountQuery} from '../api/generatedApi';
import {Avatar, Chip, Icon, ListRow, Notice, Sheet, Text, Touchable} from '../components';
import {createStyles, MAX_BAR_FONT_SCALE} from '../theme';
import {getToday} from '../utilities/DateTime';
import {formatAge} from '../utilities/Formatting';
import {useSession} from '../utilities/SessionContext';
import {useDependant, usePatientId} from '../utilities/usePatientId';

function PersonAvatar({dependant, size}) {
  return dependant ? (
    <Avatar name={dependant.fullName} size={size} />
  ) : (
    <Avatar icon="account-outline" tone="primary" size={size} />
  );
}

function PersonRow({patientId, showsUnreadCount, onPress}) {
  const {timeZone} = useSession();
  const dependant = useDependant(patientId);
  const isSelected = usePatientId() === patientId;
  const unreadCount = useGetUnreadCountQuery({patientId}, {skip: !showsUnreadCount}).currentData?.unreadCount;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={<PersonAvatar dependant={dependant} size={44} />}
      title={dependant?.fullName ?? 'Myself'}
      subtitle={dependant && formatAge(dependant.dateOfBirth, getToday(timeZone))}
      trailing={unreadCount > 0 && <Chip tone="primary" label={`${unreadCount} unread`} />}
      accessory={
        <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'primary' : 'outline'} />
      }
      onPress={onPress}
    />
  );
}

/** Shows and changes for whom the patient screens act. A member without dependants sees nothing. */
export function PatientSwitch({showsUnreadCounts = false}) {
  const styles = useStyles();
  const {member, dependants, choosePatient} = useSession();
  const selectedId = usePatientId();
  const dependant = useDependant(selectedId);
  const countsQuery = useGetUnreadCountQuery({patientId: selectedId}, {skip: !showsUnreadCounts});
  const [isOpen, setIsOpen] = useState(false);
  if (dependants.length === 0) {
    return null;
  }

  const patientIds = [member.patientId, ...dependants.map(({patientId}) => patientId)].filter(Boolean);
  const label = `For ${dependant?.fullName ?? 'myself'}`;
  const otherUnreadCount = countsQuery.currentData?.otherUnreadCount;

  function selectPatient(patientId) {
    choosePatient(patientId);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable aria-label={`${label}, change person`} style={styles.pill} onPress={() => setIsOpen(true)}>
        <PersonAvatar dependant={dependant} size={36} />
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {otherUnreadCount > 0 && (
        <Notice
          icon="email-outline"
          message={`${otherUnreadCount} unread for someone else`}
          action={{label: 'See who', onPress: () => setIsOpen(true)}}
        />
      )}
      {isOpen && (
        <Sheet title="Who is it for?" onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label="Person">
            {patientIds.map((patientId) => (
              <PersonRow
                key={patientId}
                patientId={patientId}
                showsUnreadCount={showsUnreadCounts}
                onPress={() => selectPatient(patientId)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles(({colors, radius, sizes, spacing}) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs + 1,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  label: {flexShrink: 1},
}));
