from datetime import date

import factory
from factory.django import DjangoModelFactory

from clinical.models import Plan, PlanStatus, PlanVersion, Prescription
from tests.records.factories import ExamFactory
from tests.support.factories import OptometristFactory, PatientFactory


class PlanVersionFactory(DjangoModelFactory):
    class Meta:
        model = PlanVersion

    version = 1
    optometrist = factory.SubFactory(OptometristFactory, practice=factory.SelfAttribute("..plan.patient.practice"))
    author_name = "Dr. Amara Okafor"
    title = "Dry eye relief"
    status = PlanStatus.ACTIVE


class PlanFactory(DjangoModelFactory):
    """A published plan. Pass the content of its one version as `content__title=...`."""

    class Meta:
        model = Plan
        skip_postgeneration_save = True

    patient = factory.SubFactory(PatientFactory)
    author_name = "Dr. Amara Okafor"
    version = 1
    published_version = 1
    content = factory.RelatedFactory(PlanVersionFactory, factory_related_name="plan")


class PrescriptionFactory(DjangoModelFactory):
    class Meta:
        model = Prescription

    patient = factory.SubFactory(PatientFactory)
    exam = factory.SubFactory(ExamFactory, patient=factory.SelfAttribute("..patient"))
    exam_version = 1
    exam_date = date(2024, 5, 6)
    issued_on = date(2024, 5, 7)
    expires_on = date(2026, 5, 6)
    od_sphere = -2.25
    os_sphere = -1.75
    patient_name = factory.SelfAttribute("patient.full_name")
    patient_date_of_birth = factory.SelfAttribute("patient.date_of_birth")
    author_name = "Dr. Amara Okafor"
    license_number = "OPT-4821"
    practice_name = "Harbor Eye Care"
    practice_address = "12 Wharf Street\nPortland, ME 04101"
    practice_phone = "+12075550100"
