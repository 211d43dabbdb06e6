from api import auth, health, invites, me, optometrists, patients, photos, practice, services, setup, staff
from api.common import errors

urlpatterns = [
    *auth.urlpatterns,
    *health.urlpatterns,
    *invites.urlpatterns,
    *me.urlpatterns,
    *optometrists.urlpatterns,
    *photos.urlpatterns,
    *patients.urlpatterns,
    *practice.urlpatterns,
    *services.urlpatterns,
    *setup.urlpatterns,
    *staff.urlpatterns,
]

handler400 = errors.handle_bad_request
handler404 = errors.handle_unknown_route
handler500 = errors.handle_server_error
