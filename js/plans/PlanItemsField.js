import {useFieldArray, useFormState} from 'react-hook-form';
import uuid from 'react-native-uuid';
import {
  Button,
  Card,
  Column,
  DateField,
  FieldError,
  IconButton,
  MultilineField,
  SectionHeader,
  SwitchField,
  Text,
} from '../components';
import {MAX_ITEM_COUNT} from './planSchema';

export function PlanItemsField({today}) {
  const {fields, append, remove} = useFieldArray({name: 'items'});
  const error = useFormState({name: 'items'}).errors.items;
  const appendItem = () => append({id: uuid.v4(), text: '', dueDate: null, done: false});

  return (
    <Column>
      <SectionHeader title="Steps" />
      {fields.length === 0 && <Text variant="secondary">What the patient should do, one step at a time.</Text>}
      {fields.map((field, index) => (
        <Card key={field.id} role="group" aria-label={`Details of step ${index + 1}`}>
          <MultilineField
            name={`items.${index}.text`}
            label={`Step ${index + 1}`}
            submitBehavior="blurAndSubmit"
            trailing={
              <IconButton icon="delete-outline" label={`Remove step ${index + 1}`} onPress={() => remove(index)} />
            }
          />
          <DateField name={`items.${index}.dueDate`} label="Due date" optional today={today} />
          <SwitchField name={`items.${index}.done`} label="Done" />
        </Card>
      ))}
      <FieldError message={error?.root?.message ?? error?.message} />
      {fields.length < MAX_ITEM_COUNT && <Button variant="tonal" icon="plus" label="Add a step" onPress={appendItem} />}
    </Column>
  );
}
