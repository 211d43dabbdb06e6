from demo.practice import Demo
from scheduling.models import TimeOff, WeeklyHours

MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY = range(6)

FULL_DAY = [("09:00", "12:30"), ("13:00", "17:00")]
LATE_DAY = [("11:00", "14:30"), ("15:00", "19:00")]
EARLY_DAY = [("08:30", "12:00"), ("12:45", "15:30")]
SHORT_DAY = [("09:00", "13:00")]

HOURS_BY_NAME = {
    "Dr. Amara Okafor": {TUESDAY: FULL_DAY, WEDNESDAY: FULL_DAY, THURSDAY: FULL_DAY, FRIDAY: SHORT_DAY},
    "Dr. Erik Lindqvist": {MONDAY: FULL_DAY, TUESDAY: FULL_DAY, WEDNESDAY: LATE_DAY, THURSDAY: FULL_DAY},
    "Dr. Priya Raman": {MONDAY: EARLY_DAY, WEDNESDAY: EARLY_DAY, FRIDAY: EARLY_DAY, SATURDAY: SHORT_DAY},
}
# They also work on the day on which the demo is loaded and on the next, so that the schedule has visits past midnight.
EXTRA_HOURS_NAMES = ["Dr. Amara Okafor", "Dr. Erik Lindqvist"]

# Optometrist, start and end as (days from today, clock time), note.
TIME_OFF = [
    ("Dr. Erik Lindqvist", (0, "11:30"), (0, "12:30"), "Training"),
    ("Dr. Priya Raman", (9, "00:00"), (11, "00:00"), "School screenings"),
    ("Dr. Amara Okafor", (24, "00:00"), (27, "00:00"), "Conference"),
]


def parse_minute(clock_time: str) -> int:
    return int(clock_time[:2]) * 60 + int(clock_time[3:])


def load_subject(demo: Demo) -> None:
    current_hours = {demo.get_date(day_offset).weekday(): FULL_DAY for day_offset in [0, 1]}
    for name, hours in HOURS_BY_NAME.items():
        default_hours = current_hours if name in EXTRA_HOURS_NAMES else {}
        WeeklyHours.objects.bulk_create(
            WeeklyHours(
                optometrist=demo.optometrists[name],
                weekday=weekday,
                start_minute=parse_minute(start),
                end_minute=parse_minute(end),
            )
            for weekday, ranges in (default_hours | hours).items()
            for start, end in ranges
        )
    TimeOff.objects.bulk_create(
        TimeOff(
            optometrist=demo.optometrists[name],
            start_at=demo.get_datetime(*start),
            end_at=demo.get_datetime(*end),
            note=note,
        )
        for name, start, end, note in TIME_OFF
    )
