/** The catalogue is public, so an app on any host may read it. */
export const PUBLIC_HEADERS = {
  'access-control-allow-origin': '*',
  'x-content-type-options': 'nosniff',
};

export const SERVER_FAILED = { error: 'The server failed.' };

export function jsonHeaders(caching = 'no-store'): Record<string, string> {
  return { ...PUBLIC_HEADERS, 'content-type': 'application/json; charset=utf-8', 'cache-control': caching };
}

export function jsonReply(status: number, body: object, headers: Record<string, string> = {}): Response {
  return new Response(JSON.stringify(body), { status, headers: { ...jsonHeaders(), ...headers } });
}
