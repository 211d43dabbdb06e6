"""The pairs of possible duplicates that an admin has yet to merge or rule out."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db.models import QuerySet, UUIDField
from django.db.models.expressions import RawSQL

from duplicates.models import NamesakeGroup
from patients.models import Patient

OLDEST_PAIR_SQL = """
    SELECT ARRAY[original.id, duplicate.id]
    FROM patients_patient original
    JOIN patients_patient duplicate USING (practice_id, date_of_birth, normalized_name)
    WHERE practice_id = duplicates_namesakegroup.practice_id
        AND date_of_birth = duplicates_namesakegroup.date_of_birth
        AND normalized_name = duplicates_namesakegroup.normalized_name
        AND (original.created_at, original.id) < (duplicate.created_at, duplicate.id)
        AND NOT EXISTS (
            SELECT FROM duplicates_distinctpatient WHERE patient_id = original.id AND other_id = duplicate.id
        )
    ORDER BY original.created_at, original.id, duplicate.created_at, duplicate.id
    LIMIT 1
"""


def get_unresolved_groups(practice_id: UUID) -> QuerySet[NamesakeGroup]:
    """Each group has the `pair_ids` of its oldest unresolved pair, so three namesakes are resolved in two steps."""
    groups = NamesakeGroup.objects.filter(practice_id=practice_id, patient_count__gt=1)
    pair_ids = RawSQL(OLDEST_PAIR_SQL, [], output_field=ArrayField(UUIDField()))
    return groups.annotate(pair_ids=pair_ids).filter(pair_ids__isnull=False)


def list_pairs(patients: QuerySet[Patient], groups: Iterable[Any]) -> list[dict[str, object]]:
    """Return the later record of each of the `get_unresolved_groups` rows, with the earlier one's `original_id`."""
    pairs = [group.pair_ids for group in groups]
    duplicates = patients.filter(id__in=[duplicate_id for _, duplicate_id in pairs]).values()
    duplicates_by_id = {duplicate["id"]: duplicate for duplicate in duplicates}
    return [
        {**duplicates_by_id[duplicate_id], "original_id": original_id}
        for original_id, duplicate_id in pairs
        # A record can be merged or deleted between the two queries.
        if duplicate_id in duplicates_by_id
    ]
