from datetime import timedelta


def save_plan(client, patient, base=None, **content):
    """Save a new plan, or a version on top of the response body `base`."""
    target = {"planId": base["id"], "baseVersion": base["version"]} if base else {}
    return client.put(
        "/plans", {"patientId": patient.id, "title": "Dry eye relief", "status": "active", **target, **content}
    )


def issue_prescription(client, exam, **values):
    expires_on = exam.exam_date + timedelta(days=730)
    return client.post("/prescriptions", {"examId": exam.id, "examVersion": 1, "expiresOn": expires_on, **values})


def list_results(client, path, **query):
    return client.get(path, query).json()["results"]
