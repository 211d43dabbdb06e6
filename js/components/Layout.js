import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

export {Divider} from 'react-native-paper';

/** `gap` is a key of `theme.spacing`, or 'none'. */
export function Column({gap = 'md', flex, align, style, ...props}) {
  return <View style={[{gap: spacing[gap], flex, alignItems: align}, style]} {...props} />;
}

export function Row({gap = 'sm', flex, align = 'center', justify, wrap = false, style, ...props}) {
  const layout = {gap: spacing[gap], flex, alignItems: align, justifyContent: justify};
  return <View style={[styles.row, wrap && styles.wrap, layout, style]} {...props} />;
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}, wrap: {flexWrap: 'wrap'}});
