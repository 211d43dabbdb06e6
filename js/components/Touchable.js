import {Pressable, StyleSheet} from 'react-native';

/** A Pressable with pressed feedback and the button role by default. */
export function Touchable({role = 'button', disabled = false, style, ...props}) {
  return (
    <Pressable role={role} disabled={disabled} style={({pressed}) => [style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
