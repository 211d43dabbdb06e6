import {useGetSetupProgressQuery} from '../api/generatedApi';
import {Button, EmptyState, PagedList, Screen} from '../components';
import {isSetupIncomplete, SetupChecklist} from './SetupChecklist';

/** A list that the admin fills during set-up. Once it has rows, the checklist under them leads to the next step. */
export function SetupListScreen({title, query, renderItem, empty, addLabel, onAdd, ...listProps}) {
  const {currentData: progress} = useGetSetupProgressQuery();
  const hasRows = query.currentData?.results.length > 0;
  const addAction = {label: addLabel, icon: 'plus', requiresConnection: true, onPress: onAdd};
  return (
    <Screen
      title={title}
      scroll={false}
      footer={hasRows && <Button variant={isSetupIncomplete(progress) ? 'tonal' : 'primary'} {...addAction} />}
    >
      <PagedList
        query={query}
        renderItem={renderItem}
        empty={<EmptyState {...empty} action={addAction} />}
        footer={hasRows && <SetupChecklist />}
        {...listProps}
      />
    </Screen>
  );
}
