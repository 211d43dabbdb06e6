import {Card, ChoiceRow, Column, Text} from '../components';
import {formatDate, formatMonthDay} from '../utilities/PlainDate';

const CODE_PAGE_NAMES = {
  cp1252: 'Western European',
  cp1250: 'Central European',
  cp1254: 'Turkish',
  cp1251: 'Cyrillic',
  'mac-roman': 'Saved on an older Mac',
};

function Question({title, hint, choices, value, disabled, onSelect}) {
  return (
    <Card>
      <Column gap="xs">
        <Text variant="rowTitle" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="secondary">{hint}</Text>
      </Column>
      <Column gap="none" role="radiogroup" aria-label={title}>
        {choices.map((choice) => (
          <ChoiceRow
            key={choice.value}
            role="radio"
            title={choice.title}
            subtitle={choice.subtitle}
            checked={choice.value === value}
            disabled={disabled}
            onPress={() => onSelect(choice.value)}
          />
        ))}
      </Column>
    </Card>
  );
}

// An example with a two-digit year has no settled century, so it is shown without its year.
function formatReading(date, example) {
  return /\d{4}/.test(example.text) ? formatDate(date) : formatMonthDay(date);
}

function getCenturyChoices({dayFirst, monthFirst}) {
  const shortYear = (dayFirst ?? monthFirst).slice(2, 4);
  return [2000, 1900].map((century) => ({value: century, title: `Born in ${century + Number(shortYear)}`}));
}

/** Asks what the file leaves open: its code page, the order of day and month, and the century of a two-digit year. */
export function FileQuestions({preview, disabled, onChange}) {
  const {nameExample, orderExample, centuryExample} = preview;
  return (
    <>
      {nameExample && (
        <Question
          title="How is this name spelled?"
          hint={`It’s in row ${nameExample.rowNumber}. Your answer applies to every name. If none is right, save the file as CSV UTF-8 instead.`}
          choices={nameExample.readings.map(({codePage, text}) => ({
            value: codePage,
            title: text,
            subtitle: CODE_PAGE_NAMES[codePage],
          }))}
          value={preview.options.codePage}
          disabled={disabled}
          onSelect={(codePage) => onChange({codePage})}
        />
      )}
      {orderExample && (
        <Question
          title={`Which date is ${orderExample.text}?`}
          hint={`It’s in row ${orderExample.rowNumber}. The same order applies to the whole file.`}
          choices={[
            {value: 'day_first', title: formatReading(orderExample.dayFirst, orderExample), subtitle: 'Day first'},
            {
              value: 'month_first',
              title: formatReading(orderExample.monthFirst, orderExample),
              subtitle: 'Month first',
            },
          ]}
          value={preview.dateOrder}
          disabled={disabled}
          onSelect={(dateOrder) => onChange({dateOrder})}
        />
      )}
      {centuryExample && (
        <Question
          title={`Which year is ${centuryExample.text}?`}
          hint={`It’s in row ${centuryExample.rowNumber}. Your answer applies to every year that could be either. If the file has both kinds, save it with four-digit years instead.`}
          choices={getCenturyChoices(centuryExample)}
          value={preview.options.century}
          disabled={disabled}
          onSelect={(century) => onChange({century})}
        />
      )}
    </>
  );
}
