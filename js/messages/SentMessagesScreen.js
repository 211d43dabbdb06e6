import {useGetEmailQuotaQuery} from '../api/generatedApi';
import {useRefetchOnFocus} from '../api/useRefetchOnFocus';
import {Button, EmptyState, Notice, PagedList, Screen, SkeletonList} from '../components';
import {formatCount} from '../utilities/Formatting';
import {MessageRow} from './MessageRow';
import {useMessagePages} from './useMessagePages';

function QuotaNotice({quota}) {
  return (
    <Notice
      tone="warning"
      icon="timer-sand"
      title={`${formatCount(quota.waitingCount, 'email')} waiting`}
      message={`Your practice can send ${formatCount(quota.dailyLimit, 'bulk email')} a day, so these go out over the coming days. Reminders and confirmations aren’t affected.`}
    />
  );
}

export function SentMessagesScreen({navigation}) {
  const query = useMessagePages();
  const quotaQuery = useGetEmailQuotaQuery();
  // Reads of a broadcast cause no live event.
  useRefetchOnFocus(query);
  useRefetchOnFocus(quotaQuery);
  const quota = quotaQuery.currentData;
  const composeAction = {
    label: 'New message',
    icon: 'pencil-outline',
    requiresConnection: true,
    onPress: () => navigation.navigate('ComposeMessage'),
  };

  return (
    <Screen
      large
      title="Messages"
      eyebrow="Sent to patients"
      scroll={false}
      footer={query.currentData?.results.length !== 0 && <Button {...composeAction} />}
    >
      <PagedList
        query={query}
        header={quota?.waitingCount > 0 && <QuotaNotice quota={quota} />}
        renderItem={(message) => <MessageRow message={message} />}
        skeleton={<SkeletonList hasAvatar />}
        empty={
          <EmptyState
            icon="send-outline"
            title="No messages sent yet"
            message="Write to one patient, or share news with all of them."
            action={composeAction}
          />
        }
      />
    </Screen>
  );
}
