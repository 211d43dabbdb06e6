from collections.abc import Iterable
from typing import Any

from django.db import models, transaction
from django.utils import timezone

from core.models import UuidModel
from core.text import normalize_name, split_normalized_words
from practices.models import Practice

# Transliteration can make a name several times longer, and a B-tree entry holds at most 2,704 bytes.
MAX_INDEXED_NAME_LENGTH = 400
INDEXED_FIELDS = {"full_name", "archived"}


class Patient(UuidModel):
    practice = models.ForeignKey(Practice, on_delete=models.PROTECT, related_name="patients", db_index=False)
    full_name = models.CharField(max_length=150)
    date_of_birth = models.DateField()
    email = models.EmailField(blank=True)
    phone = models.CharField(max_length=20, blank=True)
    # An archived patient is kept, left out of search by default and never contacted.
    archived = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    # The sort order, and with date_of_birth the key by which duplicates are found.
    normalized_name = models.TextField(db_collation="C", editable=False)

    class Meta:
        indexes = [
            models.Index(fields=["practice", "archived", "normalized_name", "id"], name="patient_by_name"),
            models.Index(fields=["practice", "date_of_birth", "normalized_name"], name="patient_by_date_of_birth"),
        ]

    def save(self, **options: Any) -> None:  # noqa: ANN401
        update_fields = options.get("update_fields")
        if update_fields is not None:
            if INDEXED_FIELDS.isdisjoint(update_fields):
                super().save(**options)
                return
            options["update_fields"] = {*update_fields, "normalized_name"}
        with transaction.atomic(savepoint=False):
            if not self._state.adding:
                self.search_words.all().delete()
            search_words = derive_search_data(self)
            super().save(**options)
            SearchWord.objects.bulk_create(search_words)


class SearchWord(models.Model):
    """One word of a patient's name. The index holds every column, so a search reads one sorted range of it."""

    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="search_words")
    practice_id = models.UUIDField()
    archived = models.BooleanField()
    # This word and then all words of the name, separated by spaces.
    sort_key = models.TextField(db_collation="C")
    # The name's alphabetically preceding word. If it matches a prefix too, this row would repeat the patient.
    previous_word = models.TextField(db_collation="C")

    class Meta:
        indexes = [
            models.Index(
                fields=["practice_id", "archived", "sort_key", "id"],
                include=["previous_word", "patient"],
                name="search_word_by_prefix",
            )
        ]


class AuditEntry(models.Model):
    """Who read or changed which part of a record, and when. A trigger refuses UPDATE and DELETE.

    The ids are not foreign keys, since the row outlives the patient and the member.
    """

    practice_id = models.UUIDField()
    patient_id = models.UUIDField()
    actor_id = models.UUIDField()
    actor_name = models.CharField(max_length=254)
    action = models.CharField(max_length=30)
    subject = models.CharField(max_length=30)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["patient_id", "created_at", "id"], name="audit_entry_by_patient")]


def get_normalized_name(full_name: str) -> str:
    return normalize_name(full_name)[:MAX_INDEXED_NAME_LENGTH]


def derive_search_data(patient: Patient) -> list[SearchWord]:
    """Set `patient.normalized_name` and return the patient's unsaved search words."""
    patient.normalized_name = get_normalized_name(patient.full_name)
    name_words = filter(None, [*split_normalized_words(patient.full_name), *_get_alternative_words(patient.full_name)])
    all_words = " ".join(dict.fromkeys(name_words))[:MAX_INDEXED_NAME_LENGTH]
    sorted_words = sorted(set(all_words.split()))
    return [
        SearchWord(
            patient_id=patient.id,
            practice_id=patient.practice_id,
            archived=patient.archived,
            sort_key=f"{word} {all_words}",
            previous_word=previous_word,
        )
        for previous_word, word in zip(["", *sorted_words], sorted_words, strict=False)
    ]


def _get_alternative_words(full_name: str) -> Iterable[str]:
    """Yield the other readings of punctuated words: "grady" for "O’Grady", "annemarie" for "Anne-Marie"."""
    for token in full_name.split():
        if not token.isalpha():
            yield "".join(split_normalized_words(token))
            yield from split_normalized_words("".join(letter if letter.isalnum() else " " for letter in token))
