/** Whether `If-None-Match` names this version. Proxies that compress mark a tag as weak, so that is ignored. */
export function isUnchanged(held: string | undefined, entityTag: string): boolean {
  return held !== undefined && (held === '*' || held.includes(entityTag.replace(/^W\//, '')));
}
