import {createStyles} from '../theme';
import {Row} from './Layout';
import {Text} from './Text';

export function SectionHeader({title, action, style}) {
  const styles = useStyles();
  return (
    <Row justify="space-between" style={style}>
      <Text variant="rowTitle" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {action ? <Row style={styles.action}>{action}</Row> : null}
    </Row>
  );
}

const useStyles = createStyles(({sizes, spacing}) => ({
  title: {flexShrink: 1, paddingVertical: spacing.xs / 2},
  // A 48-point action keeps its touch target without making the header taller.
  action: {flexShrink: 1, marginVertical: -spacing.md, minHeight: sizes.touchTarget},
}));
