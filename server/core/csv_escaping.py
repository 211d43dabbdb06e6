"""Keeps a spreadsheet program from running a CSV cell as a formula."""

import re

# Leading apostrophes count too, or a text that already starts with "'=" would lose one when it is unescaped.
FORMULA_PATTERN = re.compile(r"'*[=+\-@\t\r]")


def escape_cell(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_cell(text: str) -> str:
    """The inverse of `escape_cell`."""
    return text[1:] if text.startswith("'") and FORMULA_PATTERN.match(text) else text
