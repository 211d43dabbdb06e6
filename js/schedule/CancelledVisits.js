import {useState} from 'react';
import {Icon, Sheet, Text, Touchable} from '../components';
import {createStyles} from '../theme';
import {formatCount} from '../utilities/Formatting';
import {VisitRow} from './VisitRow';

/** A bar that opens the day's cancelled visits, which would cover live ones on the timeline. */
export function CancelledVisits({visits, onOpenVisit}) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = formatCount(visits.length, 'cancelled visit');

  function openVisit(visit) {
    setIsOpen(false);
    onOpenVisit(visit);
  }

  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)} style={styles.bar}>
        <Icon name="cancel" size={18} />
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-up" size={20} />
      </Touchable>
      <Sheet visible={isOpen} title="Cancelled visits" onClose={() => setIsOpen(false)}>
        {visits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} detail={visit.optometristName} onPress={openVisit} />
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({colors, sizes, spacing}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  label: {flex: 1},
}));
