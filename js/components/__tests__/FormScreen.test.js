import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {z} from 'zod';
import {pressButton, typeText} from '../../../test/interactions';
import {FormScreen, TextField, useSchemaForm, useSubmit} from '..';
import {MAX_BAR_FONT_SCALE} from '../../theme';
import {nameSchema} from '../../utilities/Schemas';
import {useClientId} from '../../utilities/useClientId';
import {renderComponent} from './renderComponent';

const Stack = createStackNavigator();
const schema = z.object({name: nameSchema});
const HomeScreen = () => null;

async function renderForm(save) {
  const navigation = createNavigationContainerRef();
  function NameScreen() {
    const [id] = useClientId();
    const form = useSchemaForm(schema, {name: ''});
    const submit = useSubmit(form, (values) => save({id, ...values}), {
      successMessage: 'Saved',
      onSuccess: () => navigation.goBack(),
    });
    return (
      <FormScreen title="Service" form={form} onSubmit={submit}>
        <TextField name="name" label="Name" />
      </FormScreen>
    );
  }
  await renderComponent(
    <NavigationContainer ref={navigation} initialState={{index: 1, routes: [{name: 'Home'}, {name: 'Form'}]}}>
      <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Form" component={NameScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return () => navigation.getCurrentRoute().name;
}

async function submitName(save) {
  const getRouteName = await renderForm(save);
  await typeText('Name', 'Eye exam');
  await pressButton('Save');
  return getRouteName;
}

test('invalid input is not sent', async () => {
  const save = jest.fn();
  await renderForm(save);

  await pressButton('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();
});

test('a successful save confirms and leaves without a question', async () => {
  const getRouteName = await submitName(async () => ({data: {}}));

  expect(getRouteName()).toBe('Home');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test("a server's field error belongs to its field, which keeps the input", async () => {
  await submitName(async () => ({error: {status: 400, message: 'Invalid', fields: {name: 'Already in use'}}}));

  expect(screen.getByHintText('Already in use')).toHaveDisplayValue('Eye exam');
});

test.each([
  [{status: 400, message: 'Invalid', fields: {practiceId: 'Practice is closed'}}, 'Practice is closed'],
  [{status: 409, message: 'That time was just taken'}, 'That time was just taken'],
])('the failure %j, which no field can show, is shown in the form', async (error, expected) => {
  await submitName(async () => ({error}));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a retry sends the same client id', async () => {
  const save = jest.fn(async () => ({error: {status: 500, message: 'Server error'}}));
  await submitName(save);

  await pressButton('Save');

  const [[firstBody], [secondBody]] = save.mock.calls;
  expect(secondBody.id).toBe(firstBody.id);
});

test('an unchanged form leaves without a question', async () => {
  const getRouteName = await renderForm();

  await pressButton('Back');

  expect(getRouteName()).toBe('Home');
});

test.each([
  ['Keep editing', 'Form'],
  ['Discard', 'Home'],
])('going back with unsaved input and answering "%s" ends on %s', async (answer, expected) => {
  const getRouteName = await renderForm();
  await typeText('Name', 'Eye exam');

  await pressButton('Back');
  await pressButton(answer);

  expect(getRouteName()).toBe(expected);
});

test('going back after a failed save still asks', async () => {
  await submitName(async () => ({error: {status: 500, message: 'Server error'}}));

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('typing re-renders neither the screen nor another field', async () => {
  const recordRender = jest.fn();
  function ContactScreen() {
    recordRender();
    const form = useSchemaForm(schema, {name: '', email: ''});
    return (
      <FormScreen title="Contact" form={form} confirmDiscard={false}>
        <TextField name="name" label="Name" />
        <Profiler id="email" onRender={recordRender}>
          <TextField name="email" label="Email" />
        </Profiler>
      </FormScreen>
    );
  }
  await renderComponent(<ContactScreen />);
  await typeText('Name', 'M');
  recordRender.mockClear();

  await typeText('Name', 'Maya');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
  expect(recordRender).not.toHaveBeenCalled();
});

test('the footer limits its font scale and the fields do not', async () => {
  await renderForm(jest.fn());

  expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', MAX_BAR_FONT_SCALE);
  expect(screen.getByText('Name').props.maxFontSizeMultiplier).toBeUndefined();
});
