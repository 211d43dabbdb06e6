import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildMe} from '../../../test/fixtures';
import {advanceTime, emitLiveChange, renderApp, renderScreen} from '../../../test/render';
import {ApiError} from '../../../test/stubApi';
import {useCreatePracticeMutation} from '../../api/generatedApi';
import {Button, Text} from '../../components';

const EmptyScreen = () => null;
const TAB_NAMES = ['Settings', 'Practice', 'Messages', 'Availability', 'Patients', 'Schedule', 'Care', 'Appointments'];
const ALL_TABS = {tabs: TAB_NAMES.map((name) => ({name: `${name}Tab`, component: EmptyScreen}))};

const getTabLabels = () => screen.getAllByRole('tab').map(({props}) => props.accessibilityLabel ?? props['aria-label']);

test.each([
  ['patient', ['Appointments', 'My care', 'Messages', 'Settings']],
  ['optometrist', ['Schedule', 'Patients', 'Availability', 'Settings']],
  ['admin', ['Schedule', 'Patients', 'Messages', 'Practice', 'Settings']],
])('the tabs of role %s are %j', async (role, expectedLabels) => {
  await renderApp({role, me: {member: {optometristId: 'profile'}}, features: [ALL_TABS]});
  expect(getTabLabels()).toEqual(expectedLabels);
});

test('a tab shows its badge before it is visited', async () => {
  const tabs = [
    {name: 'AppointmentsTab', component: EmptyScreen},
    {name: 'MessagesTab', component: EmptyScreen, useBadgeCount: () => 3},
  ];
  await renderApp({features: [{tabs}]});
  expect(getTabLabels()).toEqual(['Appointments', 'Messages, 3 unread']);
});

test("another role's screens and session components are not mounted", async () => {
  const StaffComponent = jest.fn(() => null);
  const PatientComponent = jest.fn(() => null);
  const feature = {
    screens: [{name: 'Services', component: EmptyScreen, roles: ['admin']}],
    sessionComponents: [
      {component: StaffComponent, roles: ['admin']},
      {component: PatientComponent, roles: ['patient']},
    ],
  };
  const {navigation} = await renderApp({features: [ALL_TABS, feature]});
  expect(navigation.getRootState().routeNames).toEqual(['Tabs']);
  expect(StaffComponent).not.toHaveBeenCalled();
  expect(PatientComponent).toHaveBeenCalled();
});

test('a new admin lands on Services, above the Practice tab', async () => {
  function CreatePracticeScreen() {
    const [createPractice] = useCreatePracticeMutation();
    return <Button label="Create" onPress={() => createPractice({newPracticeRequest: {}})} />;
  }
  const screens = [
    {name: 'CreatePractice', component: CreatePracticeScreen, roles: ['noPractice']},
    {name: 'Services', component: EmptyScreen, roles: ['admin']},
  ];
  const {api, navigation} = await renderApp({role: 'noPractice', features: [ALL_TABS, {screens}]});
  api.stub({createPractice: {}, getMe: buildMe('admin')});
  fireEvent.press(screen.getByRole('button', {name: 'Create'}));
  await advanceTime();
  await advanceTime();
  expect(navigation.getCurrentRoute().name).toBe('Services');
  act(() => navigation.goBack());
  await advanceTime(1000);
  expect(navigation.getCurrentRoute().name).toBe('PracticeTab');
});

test('a member whose practice is deleted returns to the welcome screen', async () => {
  const {api} = await renderApp({role: 'admin'});
  api.stub({getMe: buildMe('noPractice')});
  await emitLiveChange(['me']);
  expect(screen.getByText('Welcome to Fovea')).toBeOnTheScreen();
});

test('an account that cannot be loaded offers to try again', async () => {
  const getMe = new ApiError(500, 'server_error', 'Something went wrong.');
  const {api} = await renderApp({stubs: {getMe}, features: [ALL_TABS]});
  api.stub({getMe: buildMe('patient')});
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  await advanceTime();
  expect(getTabLabels()).toContain('Appointments');
});

test('a render error shows a message, and "Try again" restarts the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderHome = jest.fn(() => {
    throw new Error('Render failed');
  });
  const HomeScreen = () => renderHome();
  await renderApp({features: [{tabs: [{name: 'AppointmentsTab', component: HomeScreen}]}]});
  renderHome.mockImplementation(() => <Text>Home</Text>);
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(await screen.findByText('Home')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a stack screen receives its params', async () => {
  await renderScreen(({route}) => <Text>{route.params.name}</Text>, {params: {name: 'Maya'}});
  expect(screen.getByText('Maya')).toBeOnTheScreen();
});
