import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useGetMeQuery} from '../api/generatedApi';
import {Button, ErrorState} from '../components';
import {useTheme} from '../theme';
import {useSession} from '../utilities/SessionContext';
import {LaunchScreen} from './LaunchScreen';
import {getRoutesForRole} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createStackNavigator();

const PRACTICE_SETUP_STATE = {
  routes: [{name: 'Tabs', state: {routes: [{name: 'PracticeTab'}]}}, {name: 'Services'}],
};

const getInitialRouteName = (screens) => screens.find(({isInitial}) => isInitial)?.name;

function AccountLoadingScreen() {
  const {signOut} = useSession();
  const {error, isFetching, refetch} = useGetMeQuery();
  if (!error || isFetching) {
    return <LaunchScreen />;
  }
  return (
    <LaunchScreen>
      <ErrorState title="Couldn’t open your account" error={error} onRetry={refetch} />
      <Button variant="text" label="Sign out" onPress={signOut} />
    </LaunchScreen>
  );
}

export function RootNavigator({features, navigationRef}) {
  const theme = useTheme();
  const {role, origin} = useSession();
  const {tabs, screens, sessionComponents} = useMemo(() => getRoutesForRole(features, role), [features, role]);

  if (!role) {
    return <AccountLoadingScreen />;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme.navigation}
      initialState={origin === 'practiceCreated' ? PRACTICE_SETUP_STATE : undefined}
    >
      <Stack.Navigator
        initialRouteName={getInitialRouteName(screens)}
        screenOptions={{headerShown: false, cardStyle: styles.card}}
      >
        {tabs.length > 0 && <Stack.Screen name="Tabs">{() => <TabNavigator tabs={tabs} />}</Stack.Screen>}
        {screens.map(({name, component, title, options}) => (
          <Stack.Screen key={name} name={name} component={component} options={{title, ...options}} />
        ))}
      </Stack.Navigator>
      {sessionComponents.map(({component: SessionComponent}, index) => (
        <SessionComponent key={index} />
      ))}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({card: {flex: 1}});
