import {useState} from 'react';
import {useDismissRecallMutation} from '../api/generatedApi';
import {createPagedQuery} from '../api/pagedQuery';
import {
  ActionMenu,
  Avatar,
  CallButton,
  Column,
  EmptyState,
  ListRow,
  PagedList,
  Row,
  Screen,
  SkeletonList,
  Tabs,
  Text,
  useConfirm,
  useDialer,
  useMutationFeedback,
} from '../components';
import {getCallContact} from '../patients/callContact';
import {getDateInZone, getToday} from '../utilities/DateTime';
import {formatDate, formatMonthDay} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';

const FILTERS = [
  {value: 'due', label: 'Due soon'},
  {value: 'overdue', label: 'Overdue'},
];
const EMPTY_STATES = {
  due: {
    title: 'Nobody is due soon',
    message: 'Patients appear here 30 days before their next exam or follow-up, unless they’ve booked.',
  },
  overdue: {title: 'Nobody is overdue', message: 'Patients appear here when their date passes without a visit.'},
};

const useRecallPages = createPagedQuery('listRecalls');

function RecallRow({recall, onPress}) {
  const {timeZone} = useSession();
  const {patientName, planId, dueDate, notifiedAt} = recall;
  const formatRecentDate = (date) =>
    date.slice(0, 4) === getToday(timeZone).slice(0, 4) ? formatMonthDay(date) : formatDate(date);

  return (
    <Row gap="sm">
      <Column flex={1}>
        <ListRow
          leading={<Avatar name={patientName} />}
          title={patientName}
          subtitle={`${planId ? 'Follow-up' : 'Exam'} due ${formatRecentDate(dueDate)}`}
          chevron={false}
          onPress={onPress}
        >
          <Text variant="secondary">
            {notifiedAt ? `Notified ${formatRecentDate(getDateInZone(notifiedAt, timeZone))}` : 'Not notified'}
          </Text>
        </ListRow>
      </Column>
      <CallButton {...getCallContact(recall)} />
    </Row>
  );
}

function RecallMenu({recall, navigation, onClose}) {
  const today = getToday(useSession().timeZone);
  const dialNumber = useDialer();
  const confirm = useConfirm();
  const runMutation = useMutationFeedback();
  const [dismissRecall] = useDismissRecallMutation();
  const {patientId, patientName, optometristId, dueDate} = recall;
  const contact = getCallContact(recall);

  async function confirmDismissal() {
    const isConfirmed = await confirm({
      title: 'Dismiss this recall?',
      message: `${patientName} will leave this list and won’t be asked to book. You can set a new date on their record.`,
      confirmLabel: 'Yes, dismiss it',
      destructive: true,
    });
    if (isConfirmed) {
      await runMutation(dismissRecall({recallId: recall.id}), 'Recall dismissed');
    }
  }

  const bookingParams = {patientId, optometristId: optometristId ?? undefined, date: dueDate > today ? dueDate : today};
  const actions = [
    {
      label: 'Book a visit',
      icon: 'calendar-plus',
      requiresConnection: true,
      onPress: () => navigation.navigate('StaffBooking', bookingParams),
    },
    {
      label: 'Call',
      subtitle: contact.label || 'No phone number on record',
      icon: 'phone-outline',
      disabled: !contact.phoneNumber,
      onPress: () => dialNumber(contact.phoneNumber),
    },
    {label: 'Open record', icon: 'account-outline', onPress: () => navigation.navigate('PatientRecord', {patientId})},
    {
      label: 'Dismiss recall',
      icon: 'close-circle-outline',
      destructive: true,
      requiresConnection: true,
      onPress: confirmDismissal,
    },
  ];
  return <ActionMenu title={patientName} actions={actions} onClose={onClose} />;
}

export function RecallsScreen({navigation}) {
  const [filter, setFilter] = useState('due');
  const [selectedRecall, setSelectedRecall] = useState(null);
  const query = useRecallPages({overdue: filter === 'overdue'});

  return (
    <Screen title="Recalls" scroll={false} header={<Tabs options={FILTERS} value={filter} onChange={setFilter} />}>
      <PagedList
        key={filter}
        query={query}
        skeleton={<SkeletonList rowCount={6} hasAvatar />}
        empty={<EmptyState icon="calendar-check-outline" {...EMPTY_STATES[filter]} />}
        renderItem={(recall) => <RecallRow recall={recall} onPress={() => setSelectedRecall(recall)} />}
      />
      {selectedRecall && (
        <RecallMenu recall={selectedRecall} navigation={navigation} onClose={() => setSelectedRecall(null)} />
      )}
    </Screen>
  );
}
