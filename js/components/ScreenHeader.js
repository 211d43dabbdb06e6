import {NavigationContext} from '@react-navigation/native';
import {useContext} from 'react';
import {View} from 'react-native';
import {createStyles, MAX_BAR_FONT_SCALE} from '../theme';
import {IconButton} from './Button';
import {Row} from './Layout';
import {Text} from './Text';

export function LargeHeader({title, eyebrow, subtitle, action}) {
  const styles = useStyles();
  return (
    <Row style={styles.large}>
      <View style={styles.titles}>
        {eyebrow ? (
          <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {eyebrow}
          </Text>
        ) : null}
        <Text variant="title" role="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </Row>
  );
}

export function BackHeader({title, action}) {
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  const canGoBack = navigation?.canGoBack();
  return (
    <Row gap="none" style={[styles.back, !canGoBack && styles.withoutBackButton, !action && styles.withoutAction]}>
      {canGoBack ? <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} /> : null}
      <Text
        variant="rowTitle"
        role={title ? 'heading' : undefined}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.titles}
      >
        {title}
      </Text>
      {action}
    </Row>
  );
}

const useStyles = createStyles(({spacing}) => ({
  large: {paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm},
  back: {minHeight: 56, paddingHorizontal: spacing.xs},
  withoutBackButton: {paddingLeft: spacing.lg},
  withoutAction: {paddingRight: spacing.lg},
  titles: {flex: 1},
}));
