from datetime import timedelta

import pytest


@pytest.fixture
def request_code(anonymous_client, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "code_per_address": (1, timedelta(hours=1))}

    def send_request(forwarded_for):
        headers = {"X-Forwarded-For": forwarded_for}
        return anonymous_client.post("/auth/code", {"email": "maya@example.com"}, headers=headers).status_code

    return send_request


def test_forwarded_address_is_ignored_without_a_proxy(request_code):
    assert [request_code("192.0.2.1"), request_code("192.0.2.2")] == [202, 429]


@pytest.mark.parametrize(
    ("first_header", "second_header", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 202),
        ("192.0.2.1", "198.51.100.7, 192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 202),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 202),
    ],
    ids=["other client", "address added by client", "same IPv6 network", "other IPv6 network", "IPv4-mapped"],
)
def test_rate_limit_counts_the_address_that_the_proxy_saw(
    request_code, settings, first_header, second_header, expected_status
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}

    assert [request_code(first_header), request_code(second_header)] == [202, expected_status]


def test_only_the_health_check_accepts_plain_http_to_an_instance_address(anonymous_client, settings):
    settings.SECURE_SSL_REDIRECT = True
    headers = {"Host": "192.0.2.10:8000"}

    assert anonymous_client.get("/health", headers=headers).status_code == 200
    assert anonymous_client.get("/me", headers=headers).status_code == 400
