import { CatalogueError } from '../catalogue-error';
import { isUrl } from './open-source';

const DAMAGED_GZIP = 'The gzip data is damaged or incomplete.';

const EXPLANATIONS: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'It is a folder.',
  EACCES: 'You do not have permission to read it.',
  Z_BUF_ERROR: DAMAGED_GZIP,
  Z_DATA_ERROR: DAMAGED_GZIP,
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'It is not UTF-8 text. Save it as "CSV UTF-8", or name its encoding, as in --encoding windows-1252.',
};

/** A source as it may be printed: an address can hold a password or a token. */
export function sourceLabel(source: string): string {
  return isUrl(source) ? source.replace(/\/\/[^/]*@/, '//').replace(/[?#].*/, '') : source;
}

function explain(error: unknown, source: string): string {
  if (!(error instanceof Error)) return String(error);
  const explanation = 'code' in error && EXPLANATIONS[String(error.code)];
  if (explanation) return explanation;

  // fetch says only "fetch failed" or "terminated", and keeps the reason in the cause.
  const message = error.cause instanceof Error ? `The download failed: ${error.cause.message}` : error.message;
  return message.replaceAll(source, sourceLabel(source)).replace(/\.?$/, '.');
}

export function sourceFailure(source: string, error: unknown): CatalogueError {
  const message = `Cannot import ${sourceLabel(source)}. ${explain(error, source)} The catalogue is unchanged.`;
  return new CatalogueError(message, { cause: error });
}
