"""Values that tend to break a server, chosen by the schema of the field that receives them."""

import json

from hypothesis import strategies as st

WRONG_TYPES = [None, True, "", [], [None], {"": {}}, json.loads("[" * 200 + "]" * 200)]
TEXTS = ["a\x00b", "\ud800", " ", "%_\\'\"<b>{0}:*&|(", "a\r\nb\x1b\ufffe", "İß\u202e😀", "²٣", "1/1/0001", "31/2/9999"]
NUMBERS = [-1, 0, 0.1, 2**15, 2**31, 2**63, 10**400, 1e308, 5e-324, "NaN", "-Infinity", "1e999999999"]
# Besides years 1 and 9999, the first and last dates that the API accepts.
DATES = ["0001-01-01", "9999-12-31", "1900-01-01", "2100-12-31", "2027-02-30", "2027-W01-1", "\x00"]
INSTANTS = [
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-12:00",
    "1900-01-01T00:00:00+23:59",
    "2100-12-31T23:55:00-12:00",
    "2030-01-01T00:00:00.000001+99:99",
    "2030-01-01T00:00:00",
    "\x00",
]
CLOCK_TIMES = ["00:00", "24:00", "24:01", "99:99", "٠٩:٠٠", "09:00\n"]
UUIDS = ["00000000-0000-0000-0000-000000000000", "\x00", -1, 2**128]
EMAILS = ["a\x00@example.com", '"a\\\rb"@example.com', "a@ü.example", f"{'İ' * 240}@example.com", "a@[::1]"]

EXAMPLES_BY_FORMAT = {"date": "2030-01-07", "date-time": "2030-01-07T10:00:00Z", "email": "maya@example.com"}

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(st.text(), children, max_size=3),
    max_leaves=5,
)


def build_example(schema):
    """Return a value that is likely to be valid, for a field that the route's valid request omits."""
    if "enum" in schema:
        return schema["enum"][0]
    match schema.get("type"):
        case "object":
            return {name: build_example(schema["properties"][name]) for name in schema.get("required", [])}
        case "array":
            return [build_example(schema["items"])]
        case "integer" | "number":
            return min(max(schema.get("minimum", 1), 1), schema.get("maximum", 1))
        case "boolean":
            return False
    return EXAMPLES_BY_FORMAT.get(schema.get("format"), "text")


def list_edge_values(schema, real_ids):
    if "enum" in schema:
        return [*schema["enum"], "\x00"]
    match schema.get("type"), schema.get("format"):
        case "integer" | "number", _:
            return [*NUMBERS, *(schema[bound] for bound in ["minimum", "maximum"] if bound in schema)]
        case "array", _:
            return [build_example(schema) * item_count for item_count in [2, 500]]
        case "string", "date":
            return DATES
        case "string", "date-time":
            return INSTANTS
        case "string", "uuid":
            return [*UUIDS, *real_ids]
        case "string", "email":
            return EMAILS
        case "string", _:
            max_length = schema.get("maxLength", 5000)
            # NFC normalization doubles U+0958, and U+FDFA becomes many letters in ASCII.
            long_texts = [character * max_length for character in "\u0958\ufdfa9"]
            return [*TEXTS, *long_texts, "x" * (max_length + 1), *(CLOCK_TIMES if "pattern" in schema else [])]
    return [False, {}]


def build_value_strategy(schema, real_ids):
    strategies = [st.sampled_from(list_edge_values(schema, real_ids)), JSON_VALUES]
    match schema.get("type"), schema.get("format"):
        case "integer" | "number", _:
            strategies.append(st.integers(int(schema.get("minimum", -1)), int(schema.get("maximum", 2**31))))
        case "string", "date":
            strategies.append(st.dates().map(str))
        case "string", "date-time":
            strategies.append(st.datetimes().map(lambda value: f"{value.isoformat()}Z"))
        case "string", None:
            strategies.append(st.text(max_size=schema.get("maxLength")))
    return st.one_of(strategies)
