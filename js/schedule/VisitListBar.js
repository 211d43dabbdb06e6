import {useState} from 'react';
import {View} from 'react-native';
import {Icon, Sheet, Text, Touchable} from '../components';
import {createStyles, MAX_BAR_FONT_SCALE} from '../theme';
import {formatTime} from '../utilities/DateTime';
import {formatCount, joinDetails} from '../utilities/Formatting';
import {useSession} from '../utilities/SessionContext';
import {AttendanceRow} from './AttendanceRow';
import {VisitRow} from './VisitRow';

function BarButton({icon, label, onPress}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={18} color="primary" />
      <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Opens the day's unconfirmed visits, to call, and its cancelled ones, which would cover others on the timeline. */
export function VisitListBar({visits, cancelledVisits, onOpenVisit}) {
  const styles = useStyles();
  const {timeZone} = useSession();
  const [openList, setOpenList] = useState(null);
  const unconfirmedVisits = visits.filter((visit) => visit.canConfirm);
  const closeList = () => setOpenList(null);

  function openVisit(visit) {
    closeList();
    onOpenVisit(visit);
  }

  function renderUnconfirmedVisit({item: visit}) {
    const detail = joinDetails(formatTime(visit.startAt, timeZone), !visit.reminderSentAt && 'Not reminded');
    return <AttendanceRow visit={visit} title={visit.patientName} detail={detail} />;
  }

  return (
    <View style={styles.bar}>
      {unconfirmedVisits.length > 0 && (
        <BarButton
          icon="help-circle-outline"
          label={`${unconfirmedVisits.length} not confirmed`}
          onPress={() => setOpenList('unconfirmed')}
        />
      )}
      {cancelledVisits.length > 0 && (
        <BarButton
          icon="cancel"
          label={formatCount(cancelledVisits.length, 'cancelled visit')}
          onPress={() => setOpenList('cancelled')}
        />
      )}
      <Sheet
        visible={openList === 'unconfirmed'}
        title="Not confirmed yet"
        onClose={closeList}
        list={{
          data: unconfirmedVisits,
          renderItem: renderUnconfirmedVisit,
          ListEmptyComponent: <Text>Everyone has confirmed.</Text>,
        }}
      />
      <Sheet
        visible={openList === 'cancelled'}
        title="Cancelled visits"
        onClose={closeList}
        list={{
          data: cancelledVisits,
          renderItem: ({item: visit}) => <VisitRow visit={visit} detail={visit.optometristName} onPress={openVisit} />,
        }}
      />
    </View>
  );
}

const useStyles = createStyles(({colors, sizes, spacing}) => ({
  bar: {flexDirection: 'row'},
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  label: {flexShrink: 1},
}));
