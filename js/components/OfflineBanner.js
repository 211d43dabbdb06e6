import {View} from 'react-native';
import {createStyles, MAX_BAR_FONT_SCALE} from '../theme';
import {useConnection} from '../utilities/ConnectionContext';
import {formatRelativeDateTime, getDeviceTimeZone} from '../utilities/DateTime';
import {useSession} from '../utilities/SessionContext';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  const {isOffline, lastUpdatedAt} = useConnection();
  const timeZone = useSession()?.timeZone;
  if (!isOffline) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Row>
        <Icon name="cloud-off-outline" size={18} color="warning" />
        <View style={styles.content}>
          <Text variant="label" color="warning" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            Offline — changes disabled
          </Text>
          {lastUpdatedAt ? (
            <Text variant="caption" color="warning" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              Last updated {formatRelativeDateTime(lastUpdatedAt, timeZone ?? getDeviceTimeZone())}
            </Text>
          ) : null}
        </View>
      </Row>
    </View>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  banner: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: colors.warningTint},
  content: {flex: 1},
}));
