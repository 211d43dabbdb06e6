import {Avatar, CallButton, Column, Detail, Row, Sheet, Text, Touchable} from '../../components';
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
      <Detail label="Date of birth">{formatBirthDetails(patient, getToday(timeZone))}</Detail>
      <Detail label="Phone">{formatPhoneNumber(patient.phone) || 'None on record'}</Detail>
      <Detail label="Email">{patient.email || 'None on record'}</Detail>
      <Detail label="Fovea app">{patient.hasAccount ? 'Has an account' : 'No account yet'}</Detail>
      <Detail label="Patient since">{formatDate(getDateInZone(patient.createdAt, timeZone))}</Detail>
    </Sheet>
  );
}

export function PatientIdentity({patient, compact, onPress}) {
  const styles = useStyles();
  const {timeZone} = useSession();

  return (
    <Row>
      <Touchable accessibilityHint="Shows contact details" style={styles.identity} onPress={onPress}>
        {!compact && <Avatar name={patient.fullName} size={56} />}
        <Column gap="none" flex={1}>
          <Text variant={compact ? 'rowTitle' : 'section'}>{patient.fullName}</Text>
          <Text variant="secondary">{formatBirthDetails(patient, getToday(timeZone))}</Text>
        </Column>
      </Touchable>
      {!patient.archived && <CallButton name={patient.fullName} phoneNumber={patient.phone} />}
    </Row>
  );
}

const useStyles = createStyles(({spacing}) => ({
  identity: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
}));
