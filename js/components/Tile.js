import {Children, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createStyles, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A radio when `selected` is a boolean, otherwise a button. `active` outlines the tile that is being edited. */
export function Tile({label, selected, active = false, disabled = false, role, style, ...props}) {
  const styles = useStyles();
  const isSelectable = selected !== undefined;
  const color = selected ? 'onPrimary' : disabled ? 'textDisabled' : 'text';
  return (
    <Touchable
      role={role ?? (isSelectable ? 'radio' : 'button')}
      aria-checked={selected}
      disabled={disabled}
      style={[styles.tile, disabled && styles.disabled, active && styles.active, selected && styles.selected, style]}
      {...props}
    >
      <Text variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function getColumnCount({width, columns, minTileWidth, fontScale}) {
  const fittingCount = Math.floor((width + spacing.sm) / (minTileWidth * Math.max(1, fontScale) + spacing.sm));
  return Math.max(1, Math.min(columns, fittingCount));
}

/** Equal-width cells, with fewer than `columns` when `minTileWidth` times the font scale does not fit. */
export function TileGrid({columns = 3, minTileWidth = 240 / columns, children, ...props}) {
  const styles = useStyles();
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(null);
  const width = measuredWidth ?? windowWidth - 2 * spacing.lg;
  const columnCount = getColumnCount({width, columns, minTileWidth, fontScale});
  // Rounded down so that a sum above 100% cannot wrap the last cell.
  const cellSize = {width: `${Math.floor(10000 / columnCount) / 100}%`};
  return (
    <View onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width || null)} {...props}>
      <View style={styles.grid}>
        {Children.toArray(children).map((child) => (
          <View key={child.key} style={[styles.cell, cellSize]}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radius, sizes}) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
  active: {backgroundColor: colors.primaryTint, borderColor: colors.primary, borderWidth: 2},
  disabled: {backgroundColor: colors.neutralTint, borderColor: colors.divider},
  label: {flexShrink: 1},
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {padding: spacing.xs},
}));
