import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../theme';

const RING_SCALES = [0.31, 0.54, 0.77, 1];

export function EyeMark({size = 64, color = 'onPrimary'}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size * 0.75} viewBox="0 0 64 48">
        <Path
          d="M4 24C11 11 21 5 32 5s21 6 28 19c-7 13-17 19-28 19S11 37 4 24Z"
          fill="none"
          stroke={colors[color]}
          strokeWidth={3.5}
          strokeLinejoin="round"
        />
        <Circle cx={32} cy={24} r={11} fill={colors.accent} />
        <Circle cx={32} cy={24} r={4} fill={colors[color]} />
      </Svg>
    </View>
  );
}

/** Concentric rings, centred `top` and `right` points from the top right corner of a parent that clips overflow. */
export function Rings({size = 288, top = 30, right = 20, color = 'onPrimary'}) {
  const {colors} = useTheme();
  const center = size / 2;
  return (
    <View aria-hidden style={[styles.rings, {top: top - center, right: right - center}]}>
      <Svg width={size} height={size} fill="none">
        {RING_SCALES.map((scale) => (
          <Circle
            key={scale}
            cx={center}
            cy={center}
            r={(center - 1) * scale}
            stroke={colors[color]}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({rings: {position: 'absolute', opacity: 0.14, pointerEvents: 'none'}});
