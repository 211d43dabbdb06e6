import {useNavigation} from '@react-navigation/native';
import {useWindowDimensions} from 'react-native';
import {Avatar, Chip, Column, Row, Text, Touchable} from '../components';
import {createStyles, MAX_FONT_SCALE_WITH_AVATAR} from '../theme';
import {useSession} from '../utilities/SessionContext';
import {formatSentAt, getMessageAvatar, getReadStatus, getRecipientLabel} from './presentation';

const PREVIEW_LENGTH = 140;

/** A row of the inbox or, for a message with `delivery`, of the sent list. */
export function MessageRow({message}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {timeZone} = useSession();
  const {fontScale} = useWindowDimensions();
  const isUnread = message.readAt === null;
  const sentAt = formatSentAt(message.sentAt, timeZone);
  const readStatus = message.delivery && getReadStatus(message);
  const preview = message.delivery
    ? getRecipientLabel(message)
    : message.body.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');

  return (
    <Touchable
      aria-label={[isUnread && 'Unread', message.subject, preview, sentAt, readStatus?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Message', {messageId: message.id})}
      style={styles.row}
    >
      {fontScale <= MAX_FONT_SCALE_WITH_AVATAR && <Avatar size={44} {...getMessageAvatar(message)} />}
      <Column flex={1} gap="xs">
        <Text variant={message.readAt ? 'body' : 'rowTitle'} numberOfLines={2}>
          {message.subject}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {preview}
        </Text>
        <Row wrap gap="sm" justify="space-between">
          <Text variant="caption" color="textSecondary">
            {sentAt}
          </Text>
          {isUnread && <Chip label="New" icon="circle-medium" tone="primary" />}
          {readStatus ? <Chip {...readStatus} /> : null}
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md},
}));
