import {createId, getNow} from './data';
import {buildPage, findById} from './responses';

/** `data.plans` holds `{id, versions}`, newest version first. Every role reads the newest version. */
export function createPlanRoutes(data) {
  const buildPlan = ({id, versions}) => ({...versions[0], id, patientId: data.patient.id});
  const buildDetails = (plan) => ({...buildPlan(plan), patientName: data.patient.fullName, versions: plan.versions});

  function listPlans() {
    return buildPage(data.plans.map((plan) => ({...buildPlan(plan), followUp: {visit: null, bookingOpensOn: null}})));
  }

  function savePlan({body: {planId, title, diagnosis = '', goals = '', items = [], status, followUpDate = null}}) {
    if (!planId) {
      data.plans.unshift({id: createId(), versions: []});
    }
    const plan = planId ? findById(data.plans, planId) : data.plans[0];
    const [author] = data.optometrists;
    plan.versions.unshift({
      title,
      diagnosis,
      goals,
      items: items.map((item) => ({id: createId(), dueDate: null, done: false, ...item})),
      status,
      followUpDate,
      optometristId: author.id,
      optometristName: author.displayName,
      updatedAt: getNow(),
      version: plan.versions.length + 1,
    });
    return buildDetails(plan);
  }

  return [
    {method: 'GET', path: '/plans', status: 200, handle: listPlans},
    {method: 'PUT', path: '/plans', status: 201, handle: savePlan},
    {
      method: 'GET',
      path: '/plans/{planId}',
      status: 200,
      handle: ({params}) => buildDetails(findById(data.plans, params.planId)),
    },
    {method: 'GET', path: '/prescriptions', status: 200, handle: () => buildPage([])},
    {method: 'GET', path: '/history', status: 200, handle: () => buildPage([])},
  ];
}
