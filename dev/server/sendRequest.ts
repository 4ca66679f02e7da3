/** Sends `body` as JSON and rejects unless the response status is 2xx. */
export async function sendRequest(method: string, url: string, body?: unknown): Promise<Response> {
  const response = await fetch(url, {
    method,
    headers: body === undefined ? {} : { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
  }
  return response;
}

export async function fetchJson<T>(url: string): Promise<T> {
  return (await (await sendRequest('GET', url)).json()) as T;
}
