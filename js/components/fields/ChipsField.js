import {useState} from 'react';
import {useController} from 'react-hook-form';
import {createStyles} from '../../theme';
import {IconButton} from '../Button';
import {Chip} from '../Chip';
import {Row} from '../Layout';
import {Touchable} from '../Touchable';
import {Field, getErrorMessage} from './Field';
import {Input} from './Input';

function includesText(items, text) {
  return items.some((item) => item.toLowerCase() === text.toLowerCase());
}

function appendItems(items, texts) {
  return texts
    .map((text) => text.trim())
    .reduce((result, text) => (text && !includesText(result, text) ? [...result, text] : result), items);
}

function ChipButton({actionLabel, onPress, ...chipProps}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${actionLabel} ${chipProps.label}`} onPress={onPress} style={styles.target}>
      <Chip {...chipProps} style={styles.chip} />
    </Touchable>
  );
}

/** Holds an array of distinct strings. Text still in the input is already its last item, so a save cannot lose it. */
export function ChipsField({control, name, placeholder, suggestions = [], ...fieldProps}) {
  const styles = useStyles();
  const {field, fieldState} = useController({control, name});
  const [draft, setDraft] = useState({text: '', index: -1});
  const items = field.value ?? [];
  const chips = items.filter((item, index) => index !== draft.index || item !== draft.text.trim());
  const error = getErrorMessage(fieldState.error);

  function updateItems(nextChips, text) {
    setDraft({text, index: nextChips.length});
    field.onChange(appendItems(nextChips, [text]));
  }

  function changeText(text) {
    const parts = text.split(',');
    updateItems(appendItems(chips, parts.slice(0, -1)), parts[parts.length - 1]);
  }

  const commitDraft = () => updateItems(items, '');

  return (
    <Field error={error} {...fieldProps}>
      <Input
        ref={field.ref}
        aria-label={fieldProps.label}
        placeholder={placeholder}
        value={draft.text}
        onChangeText={changeText}
        onSubmitEditing={commitDraft}
        submitBehavior="submit"
        enterKeyHint="done"
        invalid={Boolean(error)}
        trailing={
          <IconButton icon="plus" variant="text" label="Add" disabled={!draft.text.trim()} onPress={commitDraft} />
        }
      />
      <Row wrap gap="none" style={styles.chips}>
        {chips.map((chip) => (
          <ChipButton
            key={chip}
            label={chip}
            tone="primary"
            icon="close"
            actionLabel="Remove"
            onPress={() =>
              updateItems(
                chips.filter((other) => other !== chip),
                draft.text,
              )
            }
          />
        ))}
        {suggestions
          .filter((suggestion) => !includesText(chips, suggestion))
          .map((suggestion) => (
            <ChipButton
              key={suggestion}
              label={suggestion}
              icon="plus"
              actionLabel="Add"
              onPress={() => updateItems([...chips, suggestion], draft.text)}
            />
          ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyles(({colors, radius, sizes, spacing}) => ({
  chips: {columnGap: spacing.sm},
  target: {maxWidth: '100%', minHeight: sizes.touchTarget, justifyContent: 'center'},
  chip: {minHeight: 36, borderWidth: 1, borderColor: colors.outline, borderRadius: radius.card},
}));
