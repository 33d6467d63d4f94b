/** A failure that the user can put right. Its message is one whole line that says how. */
export class CatalogueError extends Error {
  override readonly name = 'CatalogueError';
}
