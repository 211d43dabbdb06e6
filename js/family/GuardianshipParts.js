import {useWindowDimensions} from 'react-native';
import {Avatar, Button, Column, Divider, InlineIcon, Row, Text} from '../components';
import {createStyles, MAX_FONT_SCALE_WITH_AVATAR} from '../theme';
import {formatDate} from '../utilities/PlainDate';

export function describeEnd({endsOn, hasEnded}) {
  if (!endsOn) {
    return 'Access has no end date';
  }
  return `Access ${hasEnded ? 'ended' : 'ends'} on ${formatDate(endsOn)}, their 18th birthday`;
}

export function PersonHeading({name, detail}) {
  const {fontScale} = useWindowDimensions();
  return (
    <Row gap="md">
      {fontScale <= MAX_FONT_SCALE_WITH_AVATAR && <Avatar name={name} />}
      <Column gap="none" flex={1}>
        <Text variant="rowTitle">{name}</Text>
        <Text variant="secondary">{detail}</Text>
      </Column>
    </Row>
  );
}

export function AccessLine({icon, text}) {
  return (
    <Row>
      <InlineIcon name={icon} size={20} />
      <Column flex={1}>
        <Text variant="secondary">{text}</Text>
      </Column>
    </Row>
  );
}

/** The last row of a guardianship's Card. */
export function RevokeButton(buttonProps) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.lastRow}>
      <Divider bold />
      <Button variant="destructive" compact requiresConnection {...buttonProps} />
    </Column>
  );
}

const useStyles = createStyles(({spacing}) => ({lastRow: {marginBottom: -spacing.md}}));
