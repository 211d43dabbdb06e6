import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Text} from '../../components';
import {createStyles, useTheme} from '../../theme';
import {describeTimeOff} from '../visitText';

const STRIPE_SPACING = 16;
const STRIPE_WIDTH = 5;
// One Svg is one bitmap on Android, so a long period is drawn as several. A multiple of STRIPE_SPACING.
const SEGMENT_HEIGHT = 30 * STRIPE_SPACING;

function buildStripePath(width, height) {
  const stripeCount = Math.ceil((width + height) / STRIPE_SPACING) + 1;
  const length = width + 2 * STRIPE_WIDTH;
  return Array.from(
    {length: stripeCount},
    (_, index) => `M${-STRIPE_WIDTH} ${index * STRIPE_SPACING}l${length} ${-length}`,
  ).join('');
}

export function TimeOffBlock({timeOff, frame, width, date, timeZone}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const segmentHeight = Math.min(SEGMENT_HEIGHT, frame.height);
  const path = buildStripePath(width, segmentHeight);
  return (
    <View accessible role="img" aria-label={describeTimeOff(timeOff, date, timeZone)} style={[styles.block, frame]}>
      <View style={styles.stripes}>
        {Array.from({length: Math.ceil(frame.height / segmentHeight)}, (_, index) => (
          <Svg key={index} width={width} height={segmentHeight}>
            <Path d={path} stroke={colors.neutralTint} strokeWidth={STRIPE_WIDTH} />
          </Svg>
        ))}
      </View>
      <Text variant="label" numberOfLines={1}>
        Time off
      </Text>
      {timeOff.note ? (
        <Text variant="caption" numberOfLines={2}>
          {timeOff.note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  block: {
    position: 'absolute',
    left: 0,
    right: 0,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingTop: 5,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  stripes: {position: 'absolute', top: 0, left: 0},
}));
