from datetime import date

import factory
from factory.django import DjangoModelFactory

from clinical.models import Exam, ExamVersion, HistoryEntry, HistoryKind
from tests.support.factories import PatientFactory


class HistoryEntryFactory(DjangoModelFactory):
    class Meta:
        model = HistoryEntry

    patient = factory.SubFactory(PatientFactory)
    kind = HistoryKind.ALLERGY
    text = "Sulfa drugs"
    recorded_at = date(2024, 5, 6)
    author_name = "Dr. Amara Okafor"


class ExamVersionFactory(DjangoModelFactory):
    class Meta:
        model = ExamVersion

    version = 1
    author_name = "Dr. Amara Okafor"
    od_sphere = -2.25
    os_sphere = -1.75


class ExamFactory(DjangoModelFactory):
    """Pass the measurements of the first version as `values__od_sphere=...`."""

    class Meta:
        model = Exam
        skip_postgeneration_save = True

    patient = factory.SubFactory(PatientFactory)
    exam_date = date(2024, 5, 6)
    author_name = "Dr. Amara Okafor"
    values = factory.RelatedFactory(ExamVersionFactory, factory_related_name="exam")
