import re
from functools import lru_cache

from anyascii import anyascii

WORD_PATTERN = re.compile(r"[a-z0-9]+")


def split_normalized_words(text: str) -> list[str]:
    """Return the words of `text` in lowercase ASCII. Apostrophes join ("O’Grady" is one word); other marks split."""
    return WORD_PATTERN.findall(anyascii(text).lower().replace("'", "").replace("`", ""))


def normalize_name(name: str) -> str:
    """Return a form of `name` in which case, accents, punctuation and spacing make no difference."""
    return " ".join(split_normalized_words(name))


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


@lru_cache(maxsize=1024)
def to_camel_case(name: str) -> str:
    return re.sub(r"_([a-z0-9])", lambda match: match[1].upper(), name)
