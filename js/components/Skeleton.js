import {View} from 'react-native';
import {createStyles, radius} from '../theme';
import {Column, Row} from './Layout';
import {RowGroup} from './ListRow';

export function Skeleton({width = '100%', height = 16, borderRadius = radius.sm}) {
  const styles = useStyles();
  return <View style={[styles.block, {width, height, borderRadius}]} />;
}

export function SkeletonList({rowCount = 4, hasAvatar = true}) {
  const styles = useStyles();
  return (
    <RowGroup>
      {Array.from({length: rowCount}, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          {hasAvatar && <Skeleton width={48} height={48} borderRadius={radius.pill} />}
          <Column gap="sm" flex={1}>
            <Skeleton width="65%" />
            <Skeleton width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  block: {backgroundColor: colors.divider},
  row: {paddingVertical: spacing.md},
}));
