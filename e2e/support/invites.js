const {runPythonModule} = require('../../dev/runner/processes');
const {environment} = require('./environment');

/** Makes the invite `dayCount` days older in the database, since the API offers no way to do so. */
function backdateInvite({id}, dayCount) {
  const script = [
    'from datetime import timedelta',
    'from django.db.models import F',
    'from members.models import Invite',
    `Invite.objects.filter(id="${id}").update(expires_at=F("expires_at") - timedelta(days=${dayCount}))`,
  ].join('\n');
  return runPythonModule('manage', ['shell', '--no-imports', '--command', script], environment);
}

module.exports = {backdateInvite};
