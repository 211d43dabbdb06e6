import re
import unicodedata
from functools import lru_cache

from anyascii import anyascii

WORD_PATTERN = re.compile(r"[a-z0-9]+")
NAME_WORD_PATTERN = re.compile(r"[a-z0-9\x80-\U0010ffff]+")
NON_ASCII_PATTERN = re.compile(r"[^\x00-\x7f]")
# Accents, Hebrew and Arabic vowel points, the tatweel and variation selectors. Other marks, such as Indic vowel signs
# and the Japanese dakuten, distinguish names.
OPTIONAL_MARK_PATTERN = re.compile(
    r"[\u0300-\u036f\u0591-\u05c7\u0640\u064b-\u065f\u0670\ufe00-\ufe0f\U000e0100-\U000e01ef]"
)


def split_normalized_words(text: str) -> list[str]:
    """Return the words of `text` in lowercase ASCII. Apostrophes join ("O’Grady" is one word); other marks split."""
    return WORD_PATTERN.findall(_remove_apostrophes(anyascii(text).lower()))


def normalize_name(name: str) -> str:
    """Return a form of `name` in which case, accents, punctuation and spacing make no difference.

    Non-Latin letters are not transliterated, since different names can have one transliteration.
    """
    text = NON_ASCII_PATTERN.sub(lambda match: _normalize_character(match[0]), name)
    return " ".join(NAME_WORD_PATTERN.findall(_remove_apostrophes(text.lower())))


@lru_cache(maxsize=4096)
def _normalize_character(character: str) -> str:
    is_letter_or_mark = unicodedata.category(character).startswith(("L", "M"))
    # Modifier letters include the apostrophes U+02BB and U+02BC.
    if not is_letter_or_mark or unicodedata.name(character, "").startswith(("LATIN", "MODIFIER")):
        return anyascii(character)
    return OPTIONAL_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", character)).casefold()


def _remove_apostrophes(text: str) -> str:
    return text.replace("'", "").replace("`", "")


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


@lru_cache(maxsize=1024)
def to_camel_case(name: str) -> str:
    return re.sub(r"_([a-z0-9])", lambda match: match[1].upper(), name)
