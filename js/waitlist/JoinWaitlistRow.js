import {useState} from 'react';
import {ListRow, RowGroup} from '../components';
import {useConnection} from '../utilities/ConnectionContext';
import {JoinWaitlistSheet} from './JoinWaitlistSheet';

/** A card that opens JoinWaitlistSheet for `visit`. */
export function JoinWaitlistRow({title, subtitle, visit, onJoin}) {
  const {isOffline} = useConnection();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow icon="bell-outline" {...{title, subtitle}} disabled={isOffline} onPress={() => setIsOpen(true)} />
      </RowGroup>
      {isOpen && <JoinWaitlistSheet visit={visit} onJoin={onJoin} onClose={() => setIsOpen(false)} />}
    </>
  );
}
