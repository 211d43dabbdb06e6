from api import (
    appointments,
    auth,
    availability,
    health,
    invites,
    me,
    messages,
    notifications,
    optometrists,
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
    *health.urlpatterns,
    *invites.urlpatterns,
    *me.urlpatterns,
    *messages.urlpatterns,
    *notifications.urlpatterns,
    *optometrists.urlpatterns,
    *photos.urlpatterns,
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
