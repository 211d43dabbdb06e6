import {ApiError} from './adapter';
import {buildMember, createId} from './data';
import {buildPage, findById} from './responses';

export const EMAILED_CODE = '12345678';
const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

// The token is the email address, so a session survives a reload of the preview.
const buildSession = (account) => ({token: account.email});

export function createAccountRoutes(data) {
  const findAccount = (email) => data.accounts.find((account) => account.email === email);
  const buildMe = ({id, email, member}) => ({
    sessionId: id,
    account: {id, email},
    member,
    practice: member && data.practice,
    dependants: [],
  });

  function signIn({body}) {
    const account = findAccount(body.email);
    if (account?.password !== body.password) {
      throw new ApiError(401, 'sign_in_failed', "Couldn't sign in, try again");
    }
    return buildSession(account);
  }

  function setPassword({body: {email, code, password}}) {
    if (code !== EMAILED_CODE) {
      throw new ApiError(400, 'invalid', 'Check the form.', {code: 'That code is wrong or has expired.'});
    }
    if (!findAccount(email)) {
      data.accounts.push({id: createId(), email, member: null});
    }
    return buildSession(Object.assign(findAccount(email), {password}));
  }

  function verifyPassword({account, body}) {
    if (body.password !== account.password) {
      throw new ApiError(400, 'invalid', 'Check the form.', {password: 'That isn’t your password. Try again.'});
    }
  }

  function createInvite({body: {id = createId(), role, targetId = null}}) {
    const code = createId().slice(0, 8).toUpperCase();
    const expiresAt = new Date(Date.now() + INVITE_LIFETIME_MS).toISOString();
    data.invites.unshift({id, code, role, targetId, targetName: null, forGuardian: false, expiresAt});
    return data.invites[0];
  }

  function removeInvite(invite) {
    data.invites = data.invites.filter((other) => other !== invite);
  }

  function redeemInvite({account, body}) {
    const invite = data.invites.find(({code}) => code === body.code.toUpperCase());
    if (!invite) {
      throw new ApiError(400, 'invite_invalid', 'Invite no longer valid', {code: 'Invite no longer valid'});
    }
    removeInvite(invite);
    const linksByRole = {patient: {patientId: data.patient.id}, optometrist: {optometristId: data.optometrists[0].id}};
    account.member = buildMember(invite.role, {isOwner: false, ...linksByRole[invite.role]});
    return buildMe(account);
  }

  function updatePreferences({account, body}) {
    Object.assign(account.member, body);
    return buildMe(account);
  }

  return [
    {method: 'POST', path: '/auth/signin', status: 200, isPublic: true, handle: signIn},
    {method: 'POST', path: '/auth/code', status: 202, isPublic: true, handle() {}},
    {method: 'POST', path: '/auth/password', status: 200, isPublic: true, handle: setPassword},
    {method: 'POST', path: '/auth/verify', status: 204, handle: verifyPassword},
    {method: 'POST', path: '/auth/signout', status: 204, handle() {}},
    {method: 'GET', path: '/me', status: 200, handle: ({account}) => buildMe(account)},
    {method: 'PATCH', path: '/me', status: 200, handle: updatePreferences},
    {method: 'GET', path: '/invites', status: 200, handle: () => buildPage(data.invites)},
    {method: 'POST', path: '/invites', status: 201, handle: createInvite},
    {method: 'POST', path: '/invites/redeem', status: 200, handle: redeemInvite},
    {
      method: 'DELETE',
      path: '/invites/{inviteId}',
      status: 204,
      handle: ({params}) => removeInvite(findById(data.invites, params.inviteId)),
    },
  ];
}
