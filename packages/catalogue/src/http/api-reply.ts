/** The catalogue is public, so an app on any host may read it. */
export const PUBLIC_HEADERS = {
  'access-control-allow-origin': '*',
  'x-content-type-options': 'nosniff',
};

export const JSON_HEADERS = { ...PUBLIC_HEADERS, 'content-type': 'application/json; charset=utf-8' };

export function jsonReply(status: number, body: object, headers: Record<string, string> = {}): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { ...JSON_HEADERS, 'cache-control': 'no-store', ...headers },
  });
}
