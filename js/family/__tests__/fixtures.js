export const LEO = {
  guardianshipId: '00000000-0000-4000-8000-0000000000f1',
  patientId: '00000000-0000-4000-8000-0000000000f2',
  fullName: 'Leo Chen',
  dateOfBirth: '2018-05-12',
  canReadCare: false,
  endsOn: '2036-05-12',
};
