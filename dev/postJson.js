/** Posts `body` to a stand-in's server. A failed response throws an error that has its `status`. */
export async function postJson(url, body = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const { ok, status } = response;
  if (!ok) throw Object.assign(new Error(`${url} responded with status ${status}`), { status });
  return response.json();
}
