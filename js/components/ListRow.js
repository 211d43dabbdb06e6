import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {createStyles} from '../theme';
import {Card} from './Card';
import {Icon} from './Icon';
import {Divider} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A row without horizontal padding, for a RowGroup, a PagedList, a Card or a Sheet. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  chevron,
  destructive,
  disabled,
  children,
  ...props
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const hasChevron = chevron ?? Boolean(onPress && !trailing);
  const stateColor = disabled ? 'textDisabled' : destructive ? 'error' : undefined;
  return (
    <Container style={styles.row} {...(onPress && {onPress, disabled})} {...props}>
      {icon ? <Icon name={icon} color={stateColor ?? 'primary'} /> : leading}
      <View style={styles.content}>
        <Text variant="rowTitle" color={stateColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" />}
    </Container>
  );
}

/** A card with a divider between its children. */
export function RowGroup({style, children, ...props}) {
  const styles = useStyles();
  return (
    <Card padded={false} style={[styles.group, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** A small label above its value. */
export function Detail({label, children}) {
  return (
    <View>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text>{children}</Text>
    </View>
  );
}

const useStyles = createStyles(({sizes, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  content: {flex: 1},
  trailing: {maxWidth: '45%'},
  group: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
}));
