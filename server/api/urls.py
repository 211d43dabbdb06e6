from api import (
    appointments,
    auth,
    availability,
    exams,
    health,
    history,
    invites,
    me,
    messages,
    notifications,
    optometrists,
    overview,
    patient_records,
    patients,
    photos,
    practice,
    schedule,
    services,
    setup,
    slots,
    staff,
    unsubscribe,
)
from api.common import errors

urlpatterns = [
    *appointments.urlpatterns,
    *auth.urlpatterns,
    *availability.urlpatterns,
    *exams.urlpatterns,
    *health.urlpatterns,
    *history.urlpatterns,
    *invites.urlpatterns,
    *me.urlpatterns,
    *messages.urlpatterns,
    *notifications.urlpatterns,
    *optometrists.urlpatterns,
    *overview.urlpatterns,
    *photos.urlpatterns,
    *patient_records.urlpatterns,
    *patients.urlpatterns,
    *practice.urlpatterns,
    *schedule.urlpatterns,
    *services.urlpatterns,
    *setup.urlpatterns,
    *slots.urlpatterns,
    *staff.urlpatterns,
    *unsubscribe.urlpatterns,
]

handler400 = errors.handle_bad_request
handler404 = errors.handle_unknown_route
handler500 = errors.handle_server_error
