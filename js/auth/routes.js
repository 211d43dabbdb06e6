import {InviteDetailsScreen} from './InviteDetailsScreen';
import {RequestCodeScreen} from './RequestCodeScreen';
import {SetPasswordScreen} from './SetPasswordScreen';
import {SignInScreen} from './SignInScreen';
import {WelcomeScreen} from './WelcomeScreen';

export const screens = [
  {name: 'SignIn', component: SignInScreen, title: 'Sign in', roles: ['signedOut'], isInitial: true},
  {name: 'RequestCode', component: RequestCodeScreen, title: 'Your email', roles: ['signedOut']},
  {name: 'SetPassword', component: SetPasswordScreen, title: 'Your password', roles: ['signedOut']},
  {name: 'Welcome', component: WelcomeScreen, title: 'Welcome', roles: ['noPractice'], isInitial: true},
  {name: 'InviteDetails', component: InviteDetailsScreen, title: 'Join practice', roles: ['noPractice', 'patient']},
];
