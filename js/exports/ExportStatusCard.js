import {ActivityIndicator} from 'react-native';
import {Avatar, Card, Column, Row, Text} from '../components';
import {useTheme} from '../theme';
import {formatDateTime} from '../utilities/DateTime';
import {useSession} from '../utilities/SessionContext';
import {useAnnouncement} from '../utilities/useAnnouncement';

const PRESENTATIONS = {
  none: {
    icon: 'folder-zip-outline',
    tone: 'primary',
    title: 'Take your data with you',
    message: 'One zip of CSV files that open in any spreadsheet program.',
  },
  building: {
    icon: 'timer-sand',
    tone: 'info',
    title: 'Preparing your export',
    message: 'A large practice can take a few minutes. You can leave this screen and come back.',
  },
  ready: {icon: 'check', tone: 'success', title: 'Your export is ready'},
  failed: {
    icon: 'alert-circle-outline',
    tone: 'error',
    title: 'The export didn’t finish',
    message: 'Your records are unchanged. Create a new export to try again.',
  },
  withdrawn: {
    icon: 'delete-outline',
    tone: 'warning',
    title: 'Your export was removed',
    message: 'A patient has been deleted since it was made. Create a new one without them.',
  },
};

function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}

function describeFile({sizeBytes, createdAt, expiresAt}, timeZone) {
  return [
    `Created ${formatDateTime(createdAt, timeZone)}`,
    `Expires ${formatDateTime(expiresAt, timeZone)}`,
    `Zip file, ${formatFileSize(sizeBytes)}`,
  ].join('\n');
}

/** `practiceExport` is null when there is none. */
export function ExportStatusCard({practiceExport}) {
  const {colors} = useTheme();
  const {timeZone} = useSession();
  const status = practiceExport?.status ?? 'none';
  const {icon, tone, title, message} = PRESENTATIONS[status];
  useAnnouncement(practiceExport ? title : null);

  return (
    // Focusable, so that a keyboard or a switch can scroll the screen, which has no other control in its content.
    <Card tabIndex={0}>
      <Row gap="md">
        <Avatar icon={icon} tone={tone} />
        <Column flex={1}>
          <Text variant="rowTitle" role="heading" aria-level={2}>
            {title}
          </Text>
        </Column>
        {status === 'building' && <ActivityIndicator color={colors.primary} aria-label="Preparing" />}
      </Row>
      <Text color="textSecondary">{status === 'ready' ? describeFile(practiceExport, timeZone) : message}</Text>
    </Card>
  );
}
