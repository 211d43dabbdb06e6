import factory
from factory.django import DjangoModelFactory

from messaging.models import Message
from tests.support.factories import PracticeFactory


class MessageFactory(DjangoModelFactory):
    """A broadcast, unless `patient` is given."""

    class Meta:
        model = Message

    practice = factory.SubFactory(PracticeFactory)
    subject = "Holiday hours"
    body = "We close at noon on Friday."
