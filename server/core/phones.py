import re
import unicodedata

# Spaces, dots, parentheses, dashes, and the direction marks that a phone's contact list adds to a copied number.
SEPARATOR_PATTERN = re.compile(r"[\s.()\-\u2010-\u2015\u200e\u200f\u202a-\u202e]")
PHONE_PATTERN = re.compile(r"\+?[0-9]{5,15}")
# Country calling codes (ITU-T E.164) have three digits, except for these of one and two.
COUNTRY_CODE = r"\+(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})"
GROUPED_PHONE_PATTERN = re.compile(rf"({COUNTRY_CODE})?(\d{{6,}})")


def normalize_phone(text: str) -> str | None:
    """Return `text` as digits with an optional leading +, or None if it is not a phone number."""
    phone = SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", text))
    return phone if PHONE_PATTERN.fullmatch(phone) else None


def format_phone(phone: str) -> str:
    """Group a stored number in threes and fours, as the app does: "+1 207 555 0100". Other text is not changed."""
    match = GROUPED_PHONE_PATTERN.fullmatch(phone)
    if match is None:
        return phone
    country_code, digits = match.groups(default="")
    groups: list[str] = []
    while digits:
        size = 3 if len(digits) % 3 == 0 else 4
        digits, groups = digits[:-size], [digits[-size:], *groups]
    return " ".join([country_code, *groups]).strip()
