"""Loads the demo practice, unless the database already has it."""

from importlib import import_module

import django
from django.db import connection, transaction

# In dependency order. Each module has a `load_subject(demo)` function.
SUBJECT_MODULES = [
    "demo.services",
    "demo.optometrists",
    "demo.patients",
    "demo.logins",
    "demo.invites",
    "demo.hours",
    "demo.appointments",
    "demo.records",
    "demo.care",
    "demo.recalls",
    "demo.messages",
    "demo.duplicates",
    "demo.family",
    "demo.confirmations",
    "demo.waitlist",
]


def main() -> None:
    django.setup()
    # Models can be imported only after django.setup().
    from demo.practice import create_demo, is_demo_loaded

    with transaction.atomic(), connection.cursor() as cursor:
        # Playwright workers run this concurrently, and each waits for the first to finish.
        cursor.execute("SET LOCAL lock_timeout = 0")
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext('demo'))")
        if is_demo_loaded():
            return
        demo = create_demo()
        for module_name in SUBJECT_MODULES:
            import_module(module_name).load_subject(demo)


if __name__ == "__main__":
    main()
