from hypothesis import given
from hypothesis import strategies as st

from core.csv_escaping import escape_cell, unescape_cell

cell_texts = st.text("'=+-@\t\r a1", max_size=5)


@given(cell_texts)
def test_escaped_cell_never_starts_like_a_formula(text):
    assert not escape_cell(text).startswith(("=", "+", "-", "@", "\t", "\r"))


@given(cell_texts)
def test_unescape_inverts_escape(text):
    assert unescape_cell(escape_cell(text)) == text


def test_apostrophe_of_a_name_is_kept():
    assert unescape_cell("'Aho Tui") == "'Aho Tui"
