import {Card, Column, RadioList, Text} from '../components';
import {formatDate, formatMonthDay} from '../utilities/PlainDate';

const CODE_PAGE_NAMES = {
  cp1252: 'Western European',
  cp1250: 'Central European',
  cp1254: 'Turkish',
  cp1251: 'Cyrillic',
  'mac-roman': 'Saved on an older Mac',
};

function Question({title, hint, ...listProps}) {
  return (
    <Card>
      <Column gap="xs">
        <Text variant="rowTitle" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="secondary">{hint}</Text>
      </Column>
      <RadioList label={title} {...listProps} />
    </Card>
  );
}

// An example with a two-digit year has no settled century, so it is shown without its year.
function formatReading(date, example) {
  return /\d{4}/.test(example.text) ? formatDate(date) : formatMonthDay(date);
}

function getCenturyOptions({dayFirst, monthFirst}) {
  const shortYear = (dayFirst ?? monthFirst).slice(2, 4);
  return [2000, 1900].map((century) => ({value: century, label: `Born in ${century + Number(shortYear)}`}));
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
          options={nameExample.readings.map(({codePage, text}) => ({
            value: codePage,
            label: text,
            description: CODE_PAGE_NAMES[codePage],
          }))}
          value={preview.options.codePage}
          disabled={disabled}
          onChange={(codePage) => onChange({codePage})}
        />
      )}
      {orderExample && (
        <Question
          title={`Which date is ${orderExample.text}?`}
          hint={`It’s in row ${orderExample.rowNumber}. The same order applies to the whole file.`}
          options={[
            {value: 'day_first', label: formatReading(orderExample.dayFirst, orderExample), description: 'Day first'},
            {
              value: 'month_first',
              label: formatReading(orderExample.monthFirst, orderExample),
              description: 'Month first',
            },
          ]}
          value={preview.dateOrder}
          disabled={disabled}
          onChange={(dateOrder) => onChange({dateOrder})}
        />
      )}
      {centuryExample && (
        <Question
          title={`Which year is ${centuryExample.text}?`}
          hint={`It’s in row ${centuryExample.rowNumber}. Your answer applies to every year that could be either. If the file has both kinds, save it with four-digit years instead.`}
          options={getCenturyOptions(centuryExample)}
          value={preview.options.century}
          disabled={disabled}
          onChange={(century) => onChange({century})}
        />
      )}
    </>
  );
}
