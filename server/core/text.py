import re
from functools import lru_cache

from anyascii import anyascii


def split_normalized_words(text: str) -> list[str]:
    """Return the words of `text` in lowercase ASCII. Apostrophes join ("O’Grady" is one word); other marks split."""
    ascii_text = re.sub(r"['`]", "", anyascii(text).lower())
    return re.findall(r"[a-z0-9]+", ascii_text)


def normalize_name(name: str) -> str:
    """Return a form of `name` in which case, accents, punctuation and spacing make no difference."""
    return " ".join(split_normalized_words(name))


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


@lru_cache(maxsize=1024)
def to_camel_case(name: str) -> str:
    return re.sub(r"_([a-z0-9])", lambda match: match[1].upper(), name)
