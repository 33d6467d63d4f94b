import type { Context } from 'hono';

/** Whether the client already holds this version. Proxies that compress mark a tag as weak, so that is ignored. */
export function isUnchanged(context: Context, entityTag: string): boolean {
  const held = context.req.header('if-none-match');
  return held !== undefined && (held === '*' || held.includes(entityTag.replace(/^W\//, '')));
}
