import {NavigationContext} from '@react-navigation/native';
import {useContext} from 'react';
import {View} from 'react-native';
import {createStyles} from '../theme';
import {IconButton} from './Button';
import {Row} from './Layout';
import {Text} from './Text';

// Headers do not scroll, so their text scales less than content to leave room for it.
const MAX_FONT_SCALE = 1.4;

export function LargeHeader({title, eyebrow, subtitle, action}) {
  const styles = useStyles();
  return (
    <Row style={styles.large}>
      <View style={styles.titles}>
        {eyebrow ? (
          <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {eyebrow}
          </Text>
        ) : null}
        <Text variant="title" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </Row>
  );
}

export function BackHeader({title, action, onBack}) {
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  const goBack = onBack ?? (navigation?.canGoBack() ? () => navigation.goBack() : null);
  return (
    <Row gap="none" style={[styles.back, !goBack && styles.withoutBackButton]}>
      {goBack ? <IconButton icon="arrow-left" label="Back" onPress={goBack} /> : null}
      <Text
        variant="rowTitle"
        role={title ? 'heading' : undefined}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.titles}
      >
        {title}
      </Text>
      {action ? (
        <Row gap="none" style={action.type !== IconButton && styles.textAction}>
          {action}
        </Row>
      ) : null}
    </Row>
  );
}

const useStyles = createStyles(({spacing}) => ({
  large: {paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm},
  back: {minHeight: 56, paddingHorizontal: spacing.xs},
  withoutBackButton: {paddingLeft: spacing.lg},
  titles: {flex: 1},
  textAction: {paddingLeft: spacing.sm, paddingRight: spacing.md},
}));
