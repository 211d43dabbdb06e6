def delete_patient(client, patient, confirmed_name=None):
    return client.post(f"/patients/{patient.id}/deletion", {"confirmedName": confirmed_name or patient.full_name})


def correct_exam(client, exam, **values):
    return client.post(f"/exams/{exam.id}/versions", {"baseVersion": 1, **values})
