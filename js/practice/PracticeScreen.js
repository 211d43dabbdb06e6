import {ListRow, RowGroup, Screen} from '../components';
import {useSession} from '../utilities/SessionContext';
import {PRACTICE_LINK_GROUPS} from './practiceLinks';
import {SetupChecklist} from './SetupChecklist';

export function PracticeScreen({navigation}) {
  const {member, practice} = useSession();
  const linkGroups = PRACTICE_LINK_GROUPS.map((links) =>
    links.filter(({isOwnerOnly}) => member.isOwner || !isOwnerOnly),
  ).filter((links) => links.length > 0);

  return (
    <Screen large eyebrow={practice.name} title="Practice">
      <SetupChecklist />
      {linkGroups.map((links) => (
        <RowGroup key={links[0].route}>
          {links.map(({route, icon, title, subtitle}) => (
            <ListRow
              key={route}
              icon={icon}
              title={title}
              subtitle={subtitle}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
