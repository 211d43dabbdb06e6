import {View} from 'react-native';
import {useConnection} from '../utilities/ConnectionContext';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

/** A sheet of `actions`: `{label, icon, subtitle, onPress, destructive, disabled, requiresConnection}`. Falsy ones are skipped. */
export function ActionMenu({visible, onClose, title, actions}) {
  const {isOffline} = useConnection();
  return (
    <Sheet visible={visible} onClose={onClose} title={title} label={title ?? 'Actions'}>
      <View>
        {actions.filter(Boolean).map(({label, onPress, disabled, requiresConnection, ...rowProps}) => (
          <ListRow
            key={label}
            title={label}
            chevron={false}
            disabled={Boolean(disabled || (requiresConnection && isOffline))}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
}
