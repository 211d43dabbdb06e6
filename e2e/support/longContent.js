const LONG_LIST_LENGTH = 200;
const SURNAME = ' Featherstonehaugh-Oyelaran de la Concepción';
const DESCRIPTION = ' with orthokeratology and low-dose atropine for both eyes';
const NAME_KEYS = [
  'fullName',
  'displayName',
  'patientName',
  'optometristName',
  'guardianName',
  'prescriberName',
  'recipientName',
];
const TEXT_KEYS = ['name', 'serviceName', 'title', 'subject', 'text', 'diagnosis', 'goals', 'remarks', 'reason'];

function lengthenValue(key, value) {
  if (typeof value !== 'string') {
    return value;
  }
  if (NAME_KEYS.includes(key)) {
    return value + SURNAME;
  }
  return TEXT_KEYS.includes(key) ? (value + DESCRIPTION).trim() : value;
}

function repeatRows(rows) {
  return Array.from({length: rows.length && LONG_LIST_LENGTH}, (_, index) => {
    const row = rows[index % rows.length];
    return index < rows.length ? row : {...row, id: `${row.id}-${index}`};
  });
}

/** Returns the response `body` with a suffix on every name and free text. */
const lengthenText = (body) => JSON.parse(JSON.stringify(body), lengthenValue);

/** Returns the list response `body` with long text and LONG_LIST_LENGTH rows. */
const lengthenList = (body) => ({...body, results: repeatRows(lengthenText(body.results)), next: null});

module.exports = {lengthenList, lengthenText};
