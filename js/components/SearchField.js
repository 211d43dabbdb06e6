import {createStyles, MAX_BAR_FONT_SCALE} from '../theme';
import {IconButton} from './Button';
import {Input} from './fields/Input';
import {Icon} from './Icon';

export function SearchField({label, placeholder = label, value, onChangeText, ...props}) {
  const styles = useStyles();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      leading={<Icon name="magnify" style={styles.icon} />}
      trailing={value ? <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} /> : null}
      {...props}
    />
  );
}

const useStyles = createStyles(({spacing}) => ({icon: {marginLeft: spacing.md, marginRight: -spacing.xs}}));
