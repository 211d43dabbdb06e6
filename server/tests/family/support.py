from datetime import date

from django.utils import timezone


def get_birth_date(year_count):
    """Return a date of birth that gives an age of `year_count` or one less."""
    return date(timezone.now().year - year_count, 6, 15)


def list_dependants(client):
    return client.get("/me").json()["dependants"]


def list_dependant_names(client):
    return [dependant["fullName"] for dependant in list_dependants(client)]


def list_links(staff_client, patient):
    return staff_client.get(f"/patients/{patient.id}/record").json()["guardianships"]


def set_care_access(staff_client, guardianship, *, can_read_care):
    return staff_client.put(f"/guardianships/{guardianship.id}/care-access", {"canReadCare": can_read_care})
