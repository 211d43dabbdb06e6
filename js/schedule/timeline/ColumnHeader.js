import {Text, Touchable} from '../../components';
import {OptometristAvatar} from '../../practice/optometrists/OptometristAvatar';
import {createStyles} from '../../theme';

export function ColumnHeader({column, onPress, numberOfLines, style}) {
  const styles = useStyles();
  const {optometristId, optometristName} = column;
  return (
    <Touchable
      aria-label={`${optometristName}, availability`}
      onPress={() => onPress(optometristId)}
      style={[styles.header, style]}
    >
      <OptometristAvatar optometristId={optometristId} name={optometristName} size={30} />
      <Text variant="label" numberOfLines={numberOfLines} style={styles.name}>
        {optometristName}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({sizes, spacing}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
  name: {flex: 1, minWidth: 0},
}));
