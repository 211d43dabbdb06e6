import {BookScreen} from './BookScreen';

export const screens = [{name: 'Book', component: BookScreen, title: 'Book an appointment', roles: ['patient']}];
