import {Column, Touchable} from '../components';
import {OptometristAvatar} from '../practice/optometrists/OptometristAvatar';
import {createStyles} from '../theme';
import {BarRow} from './BarRow';

/** One bar per optometrist. Pressing one selects it, or clears the selection. */
export function OptometristChart({optometrists, bars, selectedId, onSelect}) {
  const styles = useStyles();
  return (
    <Column gap="none">
      {optometrists.map(({id, displayName}, index) => (
        <Touchable
          key={id}
          role="checkbox"
          aria-checked={id === selectedId}
          aria-label={`${displayName}: ${bars[index].spokenText}`}
          accessibilityHint="Shows only their figures"
          onPress={() => onSelect(id === selectedId ? null : id)}
          style={[styles.row, id === selectedId && styles.selected]}
        >
          <OptometristAvatar optometristId={id} name={displayName} size={40} />
          <BarRow label={displayName} bar={bars[index]} />
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
}));
