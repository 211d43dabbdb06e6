import {getCallContact} from '../callContact';

test('a patient is called on their own number', () => {
  const contact = getCallContact({patientName: 'Maya Chen', patientPhone: '55501', guardianContact: null});

  expect(contact).toEqual({name: 'Maya Chen', phoneNumber: '55501', label: '55501'});
});

test('a guardian’s number says whose it is', () => {
  const guardianContact = {name: 'Maya Chen', phone: '55501'};

  const contact = getCallContact({patientName: 'Leo Chen', patientPhone: '', guardianContact});

  expect(contact).toEqual({name: 'Maya Chen', phoneNumber: '55501', label: 'Guardian: Maya Chen\n55501'});
});
