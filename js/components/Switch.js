import {View} from 'react-native';
import {createStyles} from '../theme';
import {useConnection} from '../utilities/ConnectionContext';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

function SwitchTrack({value, disabled}) {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.checkedTrack, disabled && styles.disabled]}>
      <View style={styles.thumb} />
    </View>
  );
}

function useSwitchProps({value, onValueChange, disabled = false, requiresConnection = false}) {
  const {isOffline} = useConnection();
  return {
    role: 'switch',
    'aria-checked': Boolean(value),
    disabled: disabled || (requiresConnection && isOffline),
    onPress: () => onValueChange(!value),
  };
}

/** `label` is read by screen readers and not drawn. */
export function Switch({label, ...props}) {
  const styles = useStyles();
  const switchProps = useSwitchProps(props);
  return (
    <Touchable aria-label={label} style={styles.target} {...switchProps}>
      <SwitchTrack value={props.value} disabled={switchProps.disabled} />
    </Touchable>
  );
}

/** A list row that is a switch as a whole. */
export function SwitchRow({label, hint, icon, ...props}) {
  const switchProps = useSwitchProps(props);
  return (
    <ListRow
      title={label}
      subtitle={hint}
      icon={icon}
      accessory={<SwitchTrack value={props.value} disabled={switchProps.disabled} />}
      {...switchProps}
    />
  );
}

const useStyles = createStyles(({colors, radius, sizes}) => ({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  track: {width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline},
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.surface},
  disabled: {opacity: 0.45},
}));
