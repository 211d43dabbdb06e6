import {Text, TileGrid, Touchable} from '../components';
import {createStyles} from '../theme';
import {buildBars} from './figures';

/** Shows the `total` of each of `figures`, and selects the one that the charts draw. */
export function FigureTiles({figures, total, selectedKey, onSelect}) {
  const styles = useStyles();
  return (
    <TileGrid role="radiogroup" aria-label="Figure" columns={figures.length === 3 ? 3 : 2} minTileWidth={88}>
      {figures.map((figure) => {
        const [{text, spokenText}] = buildBars(figure, [total]);
        const isSelected = figure.key === selectedKey;
        return (
          <Touchable
            key={figure.key}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${figure.label}: ${spokenText}`}
            onPress={() => onSelect(figure.key)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Text variant="headline" color={isSelected ? 'onPrimary' : 'text'} tabular>
              {text}
            </Text>
            <Text variant="secondary" color={isSelected ? 'onPrimary' : 'textSecondary'}>
              {figure.label}
            </Text>
          </Touchable>
        );
      })}
    </TileGrid>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  tile: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
