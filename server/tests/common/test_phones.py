import pytest

from core.phones import format_phone


@pytest.mark.parametrize(
    ("phone", "expected_text"),
    [("+12075550100", "+1 207 555 0100"), ("02079460958", "020 7946 0958"), ("55501", "55501"), ("", "")],
)
def test_stored_phone_is_grouped_for_reading(phone, expected_text):
    assert format_phone(phone) == expected_text
