const HISTORY_KEY = 'notifications.history';
// Well above the 20 pushes and 50 reminders that one response can hold.
const MAX_SHOWN_ID_COUNT = 300;

let lastRun = Promise.resolve();

// A closed app cannot learn that the visit was moved or cancelled, so the text states no time.
function buildReminderText(dependant) {
  const whose = dependant ? `${dependant.fullName}’s` : 'your';
  return {title: 'Appointment reminder', body: `Open Fovea to check ${whose} upcoming appointment.`};
}

// Overlapping runs would read the same history and display a push twice.
function enqueueRun(run) {
  lastRun = lastRun.then(run).catch((error) => console.warn('Notification synchronization failed', error));
  return lastRun;
}

async function readHistory(storage) {
  const text = await storage.getItem(HISTORY_KEY);
  return text ? JSON.parse(text) : {shownIds: [], fireAtById: {}, patientIdById: {}};
}

function writeHistory(storage, shownIds, fireAtById, patientIdById) {
  const history = {shownIds: [...shownIds].slice(-MAX_SHOWN_ID_COUNT), fireAtById: Object.fromEntries(fireAtById)};
  const keptIds = [...history.shownIds, ...fireAtById.keys()];
  history.patientIdById = Object.fromEntries(keptIds.map((id) => [id, patientIdById[id]]));
  return storage.setItem(HISTORY_KEY, JSON.stringify(history));
}

async function applyState({notifications, storage}, {pushes, reminders}, dependants) {
  // The first upcoming appointment is when the prompt makes sense to the patient.
  if (reminders.length > 0 && (await notifications.getPermission()) === 'undetermined') {
    await notifications.requestPermission();
  }

  const history = await readHistory(storage);
  const fireAtById = new Map((await notifications.listScheduled()).map(({id, fireAt}) => [id, Date.parse(fireAt)]));
  const firedIds = Object.entries(history.fireAtById)
    .filter(([id, fireAt]) => !fireAtById.has(id) && fireAt <= Date.now())
    .map(([id]) => id);
  const shownIds = new Set([...history.shownIds, ...firedIds]);
  const newPushes = pushes.filter(({id}) => !shownIds.has(id));
  const isPending = (id) => !shownIds.has(id) && !newPushes.some((push) => push.id === id);
  const pendingReminders = reminders.filter(({id}) => isPending(id));
  const patientIdById = {...history.patientIdById};

  try {
    for (const id of [...fireAtById.keys()]) {
      if (!pendingReminders.some((reminder) => reminder.id === id)) {
        await notifications.cancel(id);
        fireAtById.delete(id);
      }
    }
    for (const {id, title, body, target} of newPushes) {
      await notifications.display({id, title, body, data: target});
      shownIds.add(id);
      patientIdById[id] = target.patientId;
    }
    for (const {id, fireAt, appointmentId, patientId} of pendingReminders) {
      const fireTime = Date.parse(fireAt);
      if (fireTime > Date.now() && fireAtById.get(id) !== fireTime) {
        const dependant = dependants.find((candidate) => candidate.patientId === patientId);
        await notifications.schedule({id, fireAt, data: {appointmentId, patientId}, ...buildReminderText(dependant)});
        fireAtById.set(id, fireTime);
        patientIdById[id] = patientId;
      }
    }
  } finally {
    await writeHistory(storage, shownIds, fireAtById, patientIdById);
  }
}

/**
 * Displays each push of `state` (the response of GET /notifications) once, and makes the scheduled notifications
 * match its reminders. A push and a local reminder with the same id are one notification: only the first appears.
 */
export function synchronizeNotifications(device, state, dependants = []) {
  return enqueueRun(() => applyState(device, state, dependants));
}

/** Removes the displayed and the scheduled notifications about `patientIds`. */
export function dismissPatientNotifications({notifications, storage}, patientIds) {
  return enqueueRun(async () => {
    const {patientIdById} = await readHistory(storage);
    const ids = Object.keys(patientIdById).filter((id) => patientIds.includes(patientIdById[id]));
    await Promise.all(ids.map((id) => notifications.cancel(id)));
  });
}

export function waitForSynchronization() {
  return lastRun;
}
