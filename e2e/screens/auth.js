module.exports = [{name: 'sign-in'}];
