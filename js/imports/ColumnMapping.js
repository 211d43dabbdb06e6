import {useState} from 'react';
import {Button, ListRow, RadioList, RowGroup, SectionHeader, Sheet} from '../components';
import {joinDetails} from '../utilities/Formatting';

const FIELD_LABELS = {
  fullName: 'Full name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  dateOfBirth: 'Date of birth',
  email: 'Email',
  phone: 'Phone',
  otherPhone: 'Phone, if the first is empty',
  deathDate: 'Date of death',
  archived: 'Archived',
  status: 'Active or inactive',
};
const NAME_PARTS = ['firstName', 'middleName', 'lastName'];
const ALWAYS_SHOWN_FIELDS = ['dateOfBirth', 'email', 'phone'];

const getColumnName = ({header, letter}) => header || `Column ${letter}`;

function getExcludedFields(fieldName) {
  if (fieldName === 'fullName') {
    return NAME_PARTS;
  }
  return NAME_PARTS.includes(fieldName) ? ['fullName'] : [];
}

/** A column fills one field, and a name comes either whole or in parts. */
export function assignColumn(mapping, fieldName, columnIndex) {
  const clearedFields = Object.keys(mapping).filter(
    (name) => columnIndex !== null && (mapping[name] === columnIndex || getExcludedFields(fieldName).includes(name)),
  );
  return {...mapping, ...Object.fromEntries(clearedFields.map((name) => [name, null])), [fieldName]: columnIndex};
}

function ColumnSheet({fieldName, columns, value, onSelect, onClose}) {
  const options = columns.map((column) => ({
    value: column.index,
    label: getColumnName(column),
    description: joinDetails(column.letter, column.example || 'Empty'),
  }));
  return (
    <Sheet title={`Column for ${FIELD_LABELS[fieldName].toLowerCase()}`} onClose={onClose}>
      <RadioList
        label="Columns in the file"
        options={[{value: null, label: 'None'}, ...options]}
        value={value}
        onChange={onSelect}
      />
    </Sheet>
  );
}

export function ColumnMapping({preview, disabled, onChange}) {
  const [editedField, setEditedField] = useState(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const {columns, options, missingFields} = preview;
  const mapping = options.columns;
  const isShown = (name) =>
    isExpanded ||
    mapping[name] !== null ||
    ALWAYS_SHOWN_FIELDS.includes(name) ||
    (missingFields.includes('name') && ['fullName', 'firstName', 'lastName'].includes(name));

  function describeColumn(fieldName) {
    const column = columns.find(({index}) => index === mapping[fieldName]);
    return column ? joinDetails(getColumnName(column), column.example) : 'No column';
  }

  function selectColumn(columnIndex) {
    const nextMapping = assignColumn(mapping, editedField, columnIndex);
    // The answers about dates were given for the previous column.
    const dateChanges = nextMapping.dateOfBirth === mapping.dateOfBirth ? {} : {dateOrder: null, century: null};
    setEditedField(null);
    onChange({columns: nextMapping, ...dateChanges});
  }

  return (
    <>
      <SectionHeader
        title="Columns"
        action={
          !isExpanded && <Button variant="text" compact label="More fields" onPress={() => setIsExpanded(true)} />
        }
      />
      <RowGroup>
        {Object.keys(FIELD_LABELS)
          .filter(isShown)
          .map((name) => (
            <ListRow
              key={name}
              title={FIELD_LABELS[name]}
              subtitle={describeColumn(name)}
              disabled={disabled}
              onPress={() => setEditedField(name)}
            />
          ))}
      </RowGroup>
      {editedField && (
        <ColumnSheet
          fieldName={editedField}
          columns={columns}
          value={mapping[editedField]}
          onSelect={selectColumn}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
