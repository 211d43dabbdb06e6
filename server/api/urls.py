from api import (
    auth,
    health,
    invites,
    me,
    messages,
    notifications,
    optometrists,
    patients,
    photos,
    practice,
    services,
    setup,
    staff,
    unsubscribe,
)
from api.common import errors

urlpatterns = [
    *auth.urlpatterns,
    *health.urlpatterns,
    *invites.urlpatterns,
    *me.urlpatterns,
    *messages.urlpatterns,
    *notifications.urlpatterns,
    *optometrists.urlpatterns,
    *photos.urlpatterns,
    *patients.urlpatterns,
    *practice.urlpatterns,
    *services.urlpatterns,
    *setup.urlpatterns,
    *staff.urlpatterns,
    *unsubscribe.urlpatterns,
]

handler400 = errors.handle_bad_request
handler404 = errors.handle_unknown_route
handler500 = errors.handle_server_error
