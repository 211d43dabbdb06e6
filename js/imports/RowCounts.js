import {View} from 'react-native';
import {Card, Text} from '../components';
import {createStyles} from '../theme';

export function RowCounts({counts, newLabel}) {
  const styles = useStyles();
  const figures = [
    {label: newLabel, count: counts.newCount, color: 'success'},
    {label: 'Duplicate', count: counts.duplicateCount, color: 'text'},
    {label: 'Invalid', count: counts.invalidCount, color: 'error'},
  ];
  return (
    <Card style={styles.card}>
      {figures.map(({label, count, color}) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="headline" tabular color={count > 0 ? color : 'textSecondary'}>
            {count.toLocaleString()}
          </Text>
          <Text variant="secondary">{label}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: {flexDirection: 'row', flexWrap: 'wrap'},
  figure: {flexGrow: 1, alignItems: 'center'},
}));
