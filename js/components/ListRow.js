import {Children, Fragment} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createStyles} from '../theme';
import {Card} from './Card';
import {Icon} from './Icon';
import {Divider, Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

// With less room for the text than this, times the font scale, `trailing` moves under it.
const MIN_CONTENT_WIDTH = 120;
// Above this scale, `leading` and a chevron together leave too little room for a long word.
const MAX_FONT_SCALE_WITH_BOTH = 1.5;

/**
 * A row without horizontal padding, for a RowGroup, a PagedList, a Card or a Sheet. `chip` goes under the text.
 * `trailing` moves under the text when it needs the room; `accessory`, a small control, stays at the end.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  chip,
  trailing,
  accessory,
  onPress,
  chevron,
  destructive,
  disabled,
  children,
  ...props
}) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const Container = onPress ? Touchable : View;
  const fitsChevron = !leading || fontScale <= MAX_FONT_SCALE_WITH_BOTH;
  const hasChevron = fitsChevron && (chevron ?? Boolean(onPress && !trailing && !accessory));
  const stateColor = disabled ? 'textDisabled' : destructive ? 'error' : undefined;
  return (
    <Container style={styles.row} {...(onPress && {onPress, disabled})} {...props}>
      {icon ? <Icon name={icon} color={stateColor ?? 'primary'} /> : leading}
      <View style={styles.body}>
        <View style={[styles.content, {flexBasis: MIN_CONTENT_WIDTH * fontScale}]}>
          <Text variant="rowTitle" color={stateColor}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          {children}
          {chip ? (
            <Row wrap style={styles.chip}>
              {chip}
            </Row>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {accessory}
      {hasChevron && <Icon name="chevron-right" color={disabled ? 'textDisabled' : 'textSecondary'} />}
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  content: {flexGrow: 1, flexShrink: 1},
  chip: {marginTop: spacing.xs},
  trailing: {maxWidth: '100%'},
  group: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
}));
