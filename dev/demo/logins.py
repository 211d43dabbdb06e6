import json
from pathlib import Path
from typing import Any

from django.contrib.auth.hashers import make_password

from accounts.models import Account
from demo.practice import Demo
from members.models import Role

# The development runner and the Playwright tests read the same file.
LOGINS_PATH = Path(__file__).with_name("logins.json")


def load_subject(demo: Demo) -> None:
    links_by_role: dict[str, dict[str, Any]] = {
        Role.ADMIN: {"is_owner": True},
        Role.OPTOMETRIST: {"optometrist": demo.optometrists["Dr. Amara Okafor"]},
        Role.PATIENT: {"patient": demo.patients["Maya Chen"]},
    }
    for role, login in json.loads(LOGINS_PATH.read_text()).items():
        account = Account.objects.create(email=login["email"], password=make_password(login["password"]))
        demo.members[role] = demo.practice.members.create(account=account, role=role, **links_by_role[role])
