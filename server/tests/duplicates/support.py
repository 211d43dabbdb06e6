def merge_records(client, survivor, duplicate, fields_from_duplicate=()):
    path = f"/patients/{survivor.id}/duplicates/{duplicate.id}/merge"
    return client.post(path, {"fieldsFromDuplicate": list(fields_from_duplicate)})


def list_duplicate_pairs(client):
    return [(row["originalId"], row["id"]) for row in client.get("/duplicates").json()["results"]]
