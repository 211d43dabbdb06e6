import {View} from 'react-native';
import {createStyles} from '../theme';
import {formatDateAs} from '../utilities/PlainDate';
import {Text} from './Text';

/** The month above the day of the plain `date`, as the leading part of a row. */
export function DateBlock({date}) {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <Text variant="secondary">{formatDateAs(date, 'MMM')}</Text>
      <Text variant="section">{formatDateAs(date, 'D')}</Text>
    </View>
  );
}

const useStyles = createStyles(({colors, radius, sizes, spacing}) => ({
  block: {
    minWidth: sizes.control,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.neutralTint,
  },
}));
