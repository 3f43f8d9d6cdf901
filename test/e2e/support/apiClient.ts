/** JSON requests to the test server. A non-2xx response throws with its body. */
export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: object) {
    const isForm = body instanceof FormData;
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: object) => sendRequest('POST', path, body),
    put: (path: string, body: object) => sendRequest('PUT', path, body),
    patch: (path: string, body: object) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
