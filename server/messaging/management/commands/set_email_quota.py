from argparse import ArgumentParser
from typing import cast

from django.core.management.base import BaseCommand, CommandError

from messaging.quotas import set_daily_limit
from practices.models import Practice


class Command(BaseCommand):
    help = "Sets how many bulk emails a practice may send per day, and releases those that wait."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("member_email", help="the sign-in address of any member of the practice")
        parser.add_argument("daily_limit", type=int)

    def handle(self, *args: object, **options: object) -> None:
        member_email, daily_limit = str(options["member_email"]).lower(), cast(int, options["daily_limit"])
        if daily_limit < 0:
            raise CommandError(f"daily_limit must be 0 or more, got {daily_limit}")
        practice = Practice.objects.filter(members__account__email=member_email).first()
        if practice is None:
            raise CommandError(f"No practice has a member with member_email={member_email}")
        set_daily_limit(practice=practice, daily_limit=daily_limit)
        self.stdout.write(f"{practice.name} may send {daily_limit} bulk emails per day.")
