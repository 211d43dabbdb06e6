import {useNavigation} from '@react-navigation/native';
import {Icon, Text, Touchable} from '../components';
import {createStyles} from '../theme';

function summarizeGuardianships({patient, guardianships}) {
  const guardianNames = guardianships
    .filter(({patientId}) => patientId === patient.id)
    .map(({guardianName, hasEnded}) => (hasEnded ? `${guardianName} (ended)` : guardianName));
  return guardianNames.length > 0
    ? `Guardian: ${guardianNames.join(', ')}`
    : `Guardian of ${guardianships.map(({patientName}) => patientName).join(', ')}`;
}

/** One line on a patient's `record` that names their guardians or dependants, if they have any. */
export function GuardianSummary({record}) {
  const styles = useStyles();
  const navigation = useNavigation();
  if (record.guardianships.length === 0) {
    return null;
  }
  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate('Guardians', {patientId: record.patient.id})}>
      <Icon name="account-multiple-outline" size={20} color="primary" />
      <Text variant="label" color="primary" numberOfLines={1} style={styles.label}>
        {summarizeGuardianships(record)}
      </Text>
      <Icon name="chevron-right" size={20} color="primary" />
    </Touchable>
  );
}

const useStyles = createStyles(({sizes, spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget},
  label: {flexShrink: 1},
}));
