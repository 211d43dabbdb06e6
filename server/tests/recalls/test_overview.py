from tests.recalls.support import create_recall, create_visit
from tests.support.factories import OptometristFactory, PatientFactory


def list_counts(series):
    """Return the recalls due in each week, and in total."""
    return [week["recallsDueCount"] for week in series["weeks"]], series["total"]["recallsDueCount"]


def test_recalls_due_equal_hand_computed_ones(owner_client, practice):
    adams = OptometristFactory(practice=practice, display_name="Dr. Adams")
    baker = OptometristFactory(practice=practice, display_name="Dr. Baker")

    def add_recall(day_offset, optometrist, archived=False, **fields):
        patient = PatientFactory(practice=practice, archived=archived)
        return create_recall(patient, day_offset, optometrist=optometrist, **fields)

    # Today is a Wednesday: the eight weeks are days -2 to 4, 5 to 11, ... 47 to 53.
    for day_offset in (-3, -2, 4, 5):
        add_recall(day_offset, adams)
    for day_offset in (11, 53, 54):
        add_recall(day_offset, baker)
    add_recall(0, None)
    add_recall(0, adams, archived=True)
    add_recall(0, adams, status="dismissed")
    add_recall(0, adams, is_current=False)
    create_visit(add_recall(0, adams).patient, 2)
    create_visit(add_recall(0, adams).patient, -2, "completed")
    create_recall(PatientFactory())

    overview = owner_client.get("/overview", {"period": "upcoming"}).json()

    series_by_name = {series["displayName"]: series for series in overview["optometrists"]}
    assert list_counts(series_by_name["Dr. Adams"]) == ([2, 1, 0, 0, 0, 0, 0, 0], 3)
    assert list_counts(series_by_name["Dr. Baker"]) == ([0, 1, 0, 0, 0, 0, 0, 1], 2)
    assert list_counts(overview["practice"]) == ([3, 2, 0, 0, 0, 0, 0, 1], 6)
