import unicodedata

import pytest

from core.text import normalize_name


@pytest.mark.parametrize(
    ("name", "other_name"),
    [
        ("Marie Bélanger", " marie  BELANGER"),
        ("Ingrid Sørensen-Weiß", "ingrid sorensen weiss"),
        ("O\N{ACUTE ACCENT}Grady", "O\N{MODIFIER LETTER APOSTROPHE}Grady"),
        ("Γιώργος", "ΓΙΩΡΓΟΣ"),
        ("Пётр Петров", "петр, ПЕТРОВ"),
        ("أَحْمَد", "احمد"),
        ("山田\N{IDEOGRAPHIC SPACE}花子", "山田 花子"),
        ("Nguyễn 김민준 ゆず", unicodedata.normalize("NFD", "Nguyễn 김민준 ゆず")),
    ],
)
def test_case_accents_punctuation_and_spacing_are_ignored(name, other_name):
    assert normalize_name(name) == normalize_name(other_name)


@pytest.mark.parametrize(
    ("name", "other_name"), [("王芳", "王方"), ("Иван", "Ivan"), ("राम", "रमा"), ("かな", "がな"), ("حسن", "هسن")]
)
def test_different_non_latin_names_stay_different(name, other_name):
    assert normalize_name(name) != normalize_name(other_name)
