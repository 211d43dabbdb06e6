import factory
from factory.django import DjangoModelFactory

from tests.scheduling.factories import get_future_hour
from tests.support.factories import SAME_PRACTICE, PatientFactory, PracticeFactory, ServiceFactory
from waitlist.models import WaitlistEntry, WaitlistOffer


class WaitlistEntryFactory(DjangoModelFactory):
    class Meta:
        model = WaitlistEntry

    practice = factory.SubFactory(PracticeFactory)
    patient = factory.SubFactory(PatientFactory, practice=SAME_PRACTICE)
    service = factory.SubFactory(ServiceFactory, practice=SAME_PRACTICE)


class WaitlistOfferFactory(DjangoModelFactory):
    """Pass `entry` and an `optometrist` of its practice."""

    class Meta:
        model = WaitlistOffer

    start_at = factory.LazyFunction(get_future_hour)
