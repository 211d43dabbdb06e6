import re
import unicodedata

# Spaces, dots, parentheses, dashes, and the direction marks that a phone's contact list adds to a copied number.
SEPARATOR_PATTERN = re.compile(r"[\s.()\-\u2010-\u2015\u200e\u200f\u202a-\u202e]")
PHONE_PATTERN = re.compile(r"\+?[0-9]{5,15}")


def normalize_phone(text: str) -> str | None:
    """Return `text` as digits with an optional leading +, or None if it is not a phone number."""
    phone = SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", text))
    return phone if PHONE_PATTERN.fullmatch(phone) else None
