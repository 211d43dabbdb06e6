import {Column, ListRow, RowGroup, Screen, SectionHeader} from '../components';
import {useSession} from '../utilities/SessionContext';
import {PRACTICE_LINK_GROUPS} from './practiceLinks';
import {SetupChecklist} from './SetupChecklist';

export function PracticeScreen({navigation}) {
  const {member, practice} = useSession();
  const isAvailable = ({isOwnerOnly}) => member.isOwner || !isOwnerOnly;

  return (
    <Screen large eyebrow={practice.name} title="Practice">
      <SetupChecklist />
      {PRACTICE_LINK_GROUPS.map((group) => (
        <Column key={group.title}>
          <SectionHeader title={group.title} />
          <RowGroup>
            {group.links.filter(isAvailable).map(({route, icon, title, subtitle}) => (
              <ListRow
                key={route}
                icon={icon}
                title={title}
                subtitle={subtitle}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </RowGroup>
        </Column>
      ))}
    </Screen>
  );
}
