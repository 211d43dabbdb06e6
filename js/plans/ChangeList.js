import {Column, Text} from '../components';
import {enteredInErrorStyles} from '../patients/enteredInError';

/** Shows the result of `listChanges`. A change may also have a `note`. */
export function ChangeList({changes}) {
  if (changes.length === 0) {
    return <Text color="textSecondary">Saved without changes.</Text>;
  }
  return changes.map(({key, label, before, after, note}) => (
    <Column key={key} gap="none">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {before ? (
        <Text color="textSecondary">
          Was:{' '}
          <Text color="textSecondary" style={enteredInErrorStyles.struckThrough}>
            {before}
          </Text>
        </Text>
      ) : null}
      {after ? <Text selectable>{after}</Text> : null}
      {note ? (
        <Text variant="label" color="warning">
          {note}
        </Text>
      ) : null}
    </Column>
  ));
}
