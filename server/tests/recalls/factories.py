import factory
from factory.django import DjangoModelFactory

from recalls.models import Recall
from recalls.selectors import LEAD_TIME
from tests.support.factories import PatientFactory


class RecallFactory(DjangoModelFactory):
    """A next-exam recall that is due today."""

    class Meta:
        model = Recall

    patient = factory.SubFactory(PatientFactory)
    practice = factory.SelfAttribute("patient.practice")
    due_date = factory.LazyAttribute(lambda recall: recall.practice.get_local_date())
    window_start_date = factory.LazyAttribute(lambda recall: recall.due_date - LEAD_TIME)
