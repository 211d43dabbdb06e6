import {Button, Sheet, Text} from '../components';
import {ChangeList} from './ChangeList';
import {listChanges} from './changes';

export function describeConflict(base, latest) {
  const newerVersions = latest.versions.filter(({version}) => version > base.version);
  const names = [...new Set(newerVersions.map(({optometristName}) => optometristName))];
  return `${names.join(' and ')} saved this plan while you were editing.`;
}

/** Shows what `latest` changed since `base`, and which of those changes `merged` does not keep. */
export function ConflictSheet({base, latest, merged, onMerge, onClose}) {
  const overridesByKey = new Map(listChanges(latest, merged).map((change) => [change.key, change]));
  const changes = listChanges(base, latest).map((change) => {
    const override = overridesByKey.get(change.key);
    return {...change, note: override && `You changed this too. Yours is kept: ${override.after || 'left empty'}`};
  });
  return (
    <Sheet
      title="This plan has changed"
      onClose={onClose}
      footer={<Button label="Combine with my changes" onPress={onMerge} />}
    >
      <Text>{`${describeConflict(base, latest)} Everything you typed is kept, and their version stays in the history.`}</Text>
      <ChangeList changes={changes} />
    </Sheet>
  );
}
