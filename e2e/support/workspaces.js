/** API clients, and the workspaces that tests sign in to. */
import logins from '../../dev/logins.json';
import companyDetails from '../../dev/seed/data/company.json';

/** Returns a client whose methods resolve to the response's JSON and reject on any refusal. */
function createApiClient(requestContext, signIn) {
  async function sendRequest(method, path, options) {
    const headers = signIn && { Authorization: `Bearer ${signIn.accessToken}` };
    const response = await requestContext.fetch(path, { method, headers, ...options });
    const body = await response.text();
    if (!response.ok()) {
      throw new Error(`${method} ${path} returned ${response.status()}: ${body}`);
    }
    return body ? JSON.parse(body) : null;
  }

  return {
    user: signIn?.user,
    get: (path, params) => sendRequest('GET', path, { params }),
    post: (path, data) => sendRequest('POST', path, { data }),
    put: (path, data) => sendRequest('PUT', path, { data }),
    patch: (path, data) => sendRequest('PATCH', path, { data }),
    delete: (path) => sendRequest('DELETE', path),
    upload: (path, multipart) => sendRequest('POST', path, { multipart }),
  };
}

async function connectToWorkspace(requestContext, workspaceCode) {
  const getCredentials = (role) => ({
    workspaceCode,
    email: logins.users[role].email,
    password: logins.password,
  });
  const signIn = (role) =>
    createApiClient(requestContext).post('/auth/login', getCredentials(role));
  const [owner, office, technician] = await Promise.all(
    ['owner', 'office', 'technician'].map(signIn),
  );
  return {
    company: owner.company,
    owner: createApiClient(requestContext, owner),
    office: createApiClient(requestContext, office),
    technician: createApiClient(requestContext, technician),
    getCredentials,
    signIn,
  };
}

export function connectToSeededWorkspace(requestContext) {
  return connectToWorkspace(requestContext, logins.workspaceCode);
}

/** Registers a workspace with complete company details, one user for each role, and no records. */
export async function createEmptyWorkspace(requestContext) {
  const { companyName, password, users } = logins;
  const registration = await createApiClient(requestContext).post('/auth/register', {
    companyName,
    name: users.owner.name,
    email: users.owner.email,
    password,
  });
  const owner = createApiClient(requestContext, registration);
  await owner.patch('/company', companyDetails);
  await owner.post('/users', { ...users.office, password });
  await owner.post('/users', { ...users.technician, password });
  return connectToWorkspace(requestContext, registration.company.workspaceCode);
}
