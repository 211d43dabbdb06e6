from demo.practice import Demo
from members.invites import create_invite
from members.models import Role


def load_subject(demo: Demo) -> None:
    admin = demo.members["admin"]
    create_invite(actor=admin, role=Role.OPTOMETRIST, target_id=demo.optometrists["Dr. Erik Lindqvist"].id)
    create_invite(actor=admin, role=Role.PATIENT, target_id=demo.patients["Luis Ortega"].id)
    create_invite(actor=admin, role=Role.PATIENT)
