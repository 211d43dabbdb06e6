from core.errors import ConflictError
from scheduling.models import AppointmentStatus

STATUS_MESSAGES: dict[str, str] = {
    AppointmentStatus.BOOKED: "This appointment is booked and hasn’t been checked in.",
    AppointmentStatus.CHECKED_IN: "This appointment has already been checked in.",
    AppointmentStatus.COMPLETED: "This appointment has already been completed.",
    AppointmentStatus.CANCELLED: "This appointment has already been cancelled.",
    AppointmentStatus.NO_SHOW: "This appointment has already been marked as a no-show.",
}


class SlotTakenError(ConflictError):
    default_code = "slot_taken"
    default_message = "That time was just taken"


class PatientOverlapError(ConflictError):
    default_code = "patient_overlap"
    default_message = "That time overlaps another appointment for the same patient. Pick a different time."


class OutsideHoursError(ConflictError):
    default_code = "outside_hours"
    default_message = "That time is outside the optometrist’s working hours."


class BookingLimitError(ConflictError):
    default_code = "booking_limit"


class CutoffPassedError(ConflictError):
    default_code = "cutoff_passed"
    default_message = "It’s too close to this visit to change it in the app. Please contact the practice."


class InvalidStatusError(ConflictError):
    default_code = "invalid_status"
