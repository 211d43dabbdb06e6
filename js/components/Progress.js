import {View} from 'react-native';
import {createStyles} from '../theme';

export function StepProgress({step, stepCount}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${step} of ${stepCount}`}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      style={styles.steps}
    >
      {Array.from({length: stepCount}, (_, index) => (
        <View key={index} style={[styles.step, index < step && styles.filled]} />
      ))}
    </View>
  );
}

/** `progress` is a fraction from 0 to 1; `label` is read by screen readers. */
export function ProgressBar({progress, label, style}) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, styles.filled, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createStyles(({colors, radius}) => ({
  steps: {flexDirection: 'row', gap: 6},
  step: {flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.divider},
  track: {height: 8, borderRadius: radius.pill, backgroundColor: colors.neutralTint},
  bar: {height: 8, borderRadius: radius.pill},
  filled: {backgroundColor: colors.primary},
}));
