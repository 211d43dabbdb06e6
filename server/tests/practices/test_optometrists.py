from tests.support.factories import OptometristFactory, ServiceFactory


def test_profile_keeps_every_field(practice, owner_client):
    values = {
        "displayName": "Dr. Amara Okafor",
        "specialties": ["Glaucoma", "Contact lenses"],
        "yearsExperience": 14,
        "bio": "Line one.\nLine two.",
        "licenseNumber": "OPT-1042",
        "serviceIds": [str(ServiceFactory(practice=practice).id)],
    }
    owner_client.post("/optometrists", values)

    (profile,) = owner_client.get("/optometrists").json()["results"]

    assert {name: profile[name] for name in values} == values


def test_invalid_list_item_is_named_by_its_index(owner_client):
    response = owner_client.post("/optometrists", {"displayName": "Dr. Raman", "specialties": ["Children", "x" * 41]})

    assert list(response.json()["fields"]) == ["specialties.1"]


def test_this_is_me_links_the_admin_to_the_profile(owner_client):
    profile = owner_client.post("/optometrists", {"displayName": "Dr. Raman", "isMe": True}).json()

    assert owner_client.get("/me").json()["member"]["optometristId"] == profile["id"]


def test_clearing_this_is_me_unlinks_the_admin(owner_client):
    profile = owner_client.post("/optometrists", {"displayName": "Dr. Raman", "isMe": True}).json()

    owner_client.patch(f"/optometrists/{profile['id']}", {"isMe": False})

    assert owner_client.get("/me").json()["member"]["optometristId"] is None


def test_this_is_me_is_refused_for_a_colleagues_profile(owner_client, optometrist_member):
    response = owner_client.patch(f"/optometrists/{optometrist_member.optometrist_id}", {"isMe": True})

    assert response.json()["code"] == "already_linked"


def test_patients_get_only_active_profiles(practice, patient_client):
    OptometristFactory(practice=practice, active=False)

    assert patient_client.get("/optometrists").json()["results"] == []
