import {Avatar, CallButton, Column, ListRow, Row, RowGroup, Sheet, Text, Touchable} from '../../components';
import {createStyles} from '../../theme';
import {getDateInZone, getToday} from '../../utilities/DateTime';
import {formatPhoneNumber} from '../../utilities/PhoneNumbers';
import {formatDate} from '../../utilities/PlainDate';
import {useSession} from '../../utilities/SessionContext';
import {formatBirthDetails} from '../PatientSearch';

export function DemographicsSheet({patient, onClose}) {
  const {timeZone} = useSession();
  return (
    <Sheet title={patient.fullName} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="cake-variant-outline"
          title={formatBirthDetails(patient, getToday(timeZone))}
          subtitle="Date of birth"
        />
        <ListRow icon="phone-outline" title={formatPhoneNumber(patient.phone) || 'None on record'} subtitle="Phone" />
        <ListRow icon="email-outline" title={patient.email || 'None on record'} subtitle="Email" />
        <ListRow
          icon="cellphone"
          title={patient.hasAccount ? 'Has an account' : 'No account yet'}
          subtitle="Fovea app"
        />
        <ListRow
          icon="calendar-outline"
          title={formatDate(getDateInZone(patient.createdAt, timeZone))}
          subtitle="Patient since"
        />
      </RowGroup>
    </Sheet>
  );
}

/** `compact` omits the avatar and the name, for a screen whose title is the name. */
export function PatientIdentity({patient, compact, onPress}) {
  const styles = useStyles();
  const {timeZone} = useSession();

  return (
    <Row>
      <Touchable accessibilityHint="Shows contact details" style={styles.identity} onPress={onPress}>
        {!compact && <Avatar name={patient.fullName} size={56} />}
        <Column gap="none" flex={1}>
          {!compact && <Text variant="section">{patient.fullName}</Text>}
          <Text variant="secondary">{formatBirthDetails(patient, getToday(timeZone))}</Text>
        </Column>
      </Touchable>
      {!patient.archived && <CallButton name={patient.fullName} phoneNumber={patient.phone} />}
    </Row>
  );
}

const useStyles = createStyles(({sizes, spacing}) => ({
  identity: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget},
}));
