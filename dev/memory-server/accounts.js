import { randomUUID } from 'node:crypto';

import logins from '../logins.json';
import { Refusal } from './handlers';
import { fillDefaults } from './openApi';

/** The development logins, and the tokens issued to them. */
export function createAccounts(store) {
  const company = {
    id: randomUUID(),
    name: logins.companyName,
    workspaceCode: logins.workspaceCode,
    paymentTermDays: 14,
  };
  const users = Object.fromEntries(
    ['owner', 'office', 'technician'].map((role) => {
      const { name, email } = logins.users[role];
      return [role, store.addRecord('/users', { name, email, role, active: true })];
    }),
  );
  const accessTokens = new Map();
  const refreshTokens = new Map();

  function createSignIn(user, refreshToken = randomUUID()) {
    if (!user.active) throw new Refusal(401, 'account_disabled');
    const accessToken = randomUUID();
    accessTokens.set(accessToken, user);
    refreshTokens.set(refreshToken, user);
    return fillDefaults({ $ref: 'SignInResponse' }, { accessToken, refreshToken, user, company });
  }

  const handlers = {
    get_company: () => company,
    update_company: ({ body }) => Object.assign(company, body),
    sign_in_user({ body }) {
      const user = Object.values(users).find(({ email }) => email === body.email);
      if (!user || body.password !== logins.password) throw new Refusal(401, 'invalid_credentials');
      return createSignIn(user);
    },
    register_workspace: () => createSignIn(users.owner),
    create_demo_workspace() {
      company.isDemo = true;
      return createSignIn(users.owner);
    },
    refresh_access_token({ body: { refreshToken } }) {
      if (!refreshTokens.has(refreshToken)) throw new Refusal(401, 'invalid_token');
      return createSignIn(refreshTokens.get(refreshToken), refreshToken);
    },
  };

  return { company, users, accessTokens, refreshTokens, createSignIn, handlers };
}
