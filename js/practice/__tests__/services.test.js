import {screen} from '@testing-library/react-native';
import {buildList} from '../../../test/fixtures';
import {expectFormLimitsToMatchApi} from '../../../test/formLimits';
import {pressButton, pressControl, typeText} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {ApiError, createTimeoutError} from '../../../test/stubApi';
import {serviceSchema} from '../schemas';
import {ServiceFormScreen} from '../services/ServiceFormScreen';
import {ServicesScreen} from '../services/ServicesScreen';
import {OPTOMETRIST, SERVICE} from './fixtures';

const renderForm = (stubs, params) =>
  renderScreen(ServiceFormScreen, {role: 'admin', params, stubs: {listServices: buildList([SERVICE]), ...stubs}});

test('acceptance check 2: a duration of 7 is refused with the allowed range', async () => {
  const {api} = await renderForm({createService: SERVICE});
  await typeText('Name', 'Eye exam');
  await typeText('Duration', '7');

  await pressButton('Save service');

  expect(screen.getByText('Enter 10–180 minutes, in steps of 5')).toBeOnTheScreen();
  expect(api.getRequests('createService')).toHaveLength(0);
});

test('the service form has the limits of the API', () => {
  expectFormLimitsToMatchApi(serviceSchema, 'NewServiceRequest');
});

test('a server 400 shows under its field and keeps the input', async () => {
  await renderForm({createService: new ApiError(400, 'invalid', 'Check it.', {name: 'Use another name.'})});
  await typeText('Name', 'Lens fitting');

  await pressButton('Save service');

  expect(screen.getByLabelText('Name')).toHaveProp('accessibilityHint', 'Use another name.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lens fitting');
});

test('editing sends only the changed values and returns to the list', async () => {
  const {api, navigation} = await renderForm({updateService: SERVICE}, {serviceId: SERVICE.id});
  await typeText('Duration', '45');

  await pressButton('Save service');

  const [{params, body}] = api.getRequests('updateService');
  expect([params, body]).toEqual([{serviceId: SERVICE.id}, {durationMin: 45}]);
  expect(navigation.getCurrentRoute().name).toBe('Previous');
});

test('an edited retry of a create that timed out but was applied updates that service', async () => {
  const {api} = await renderForm({createService: createTimeoutError, updateService: SERVICE});
  await typeText('Name', 'Lens fiting');
  await pressButton('Save service');
  api.stub({createService: new ApiError(409, 'id_conflict', 'Already saved.')});
  await typeText('Name', 'Lens fitting');

  await pressButton('Save service');

  const [{body: firstBody}] = api.getRequests('createService');
  expect(api.getRequests('updateService')).toMatchObject([
    {params: {serviceId: firstBody.id}, body: {name: 'Lens fitting'}},
  ]);
});

describe('list', () => {
  const renderList = (stubs) =>
    renderScreen(ServicesScreen, {role: 'admin', stubs: {listServices: buildList([SERVICE]), ...stubs}});

  test('the switch deactivates a service', async () => {
    const {api} = await renderList({updateService: SERVICE});

    await pressControl('switch', 'Eye exam active');

    expect(api.getRequests('updateService')).toMatchObject([{body: {active: false}}]);
  });

  test('flags a service that no active optometrist offers', async () => {
    await renderList({listOptometrists: buildList([{...OPTOMETRIST, serviceIds: []}])});

    expect(screen.getByText('No optometrist offers this yet')).toBeOnTheScreen();
  });
});
