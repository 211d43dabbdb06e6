from functools import partial
from uuid import uuid4

import pytest

from practices.models import Service
from tests.support.client import ApiClient
from tests.support.concurrency import run_concurrently
from tests.support.factories import AdminFactory, ServiceFactory


@pytest.fixture
def body():
    return {"id": str(uuid4()), "name": "Eye exam", "durationMin": 30}


def test_repeated_create_returns_the_first_result(owner_client, body):
    first_response = owner_client.post("/services", body)
    second_response = owner_client.post("/services", body)

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())


@pytest.mark.django_db(transaction=True)
def test_simultaneous_repeats_create_one_row(owner, body):
    calls = [partial(ApiClient(owner.account).post, "/services", body) for _ in range(8)]

    assert [response.status_code for response in run_concurrently(calls)] == [201] * 8
    assert Service.objects.count() == 1


def test_id_reused_with_another_body_is_a_conflict(owner_client, body):
    owner_client.post("/services", body)

    assert owner_client.post("/services", {**body, "durationMin": 45}).json()["code"] == "id_conflict"


def test_id_reused_by_another_caller_is_a_conflict(practice, owner_client, body):
    owner_client.post("/services", body)

    assert ApiClient(AdminFactory(practice=practice).account).post("/services", body).json()["code"] == "id_conflict"


def test_id_of_a_row_with_a_server_chosen_id_is_a_conflict(owner_client, body):
    assert owner_client.post("/services", {**body, "id": ServiceFactory().id}).json()["code"] == "id_conflict"


def test_refused_create_does_not_use_up_its_id(owner_client):
    body = {"id": str(uuid4()), "displayName": "Dr. Raman"}
    owner_client.post("/optometrists", {**body, "serviceIds": [uuid4()]})

    assert owner_client.post("/optometrists", body).status_code == 201
