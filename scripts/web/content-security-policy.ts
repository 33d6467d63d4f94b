import { createHash } from 'node:crypto';

const CHARSET_TAG = '<meta charset="utf-8" />';

function hashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

/** Puts the policy in the page itself, so that it also holds on a static host that sends no headers. */
export function addContentSecurityPolicy(html: string, catalogueUrl: string | undefined): string {
  if (!html.includes(CHARSET_TAG)) throw new Error(`index.html must start its head with ${CHARSET_TAG}`);

  const inlineStyles = [...html.matchAll(/<style>(.*?)<\/style>/gs)].map(([, css = '']) => css);
  const directives = {
    'default-src': ["'none'"],
    'script-src': ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web adds an empty style element, and fills it through the CSS object model.
    'style-src': ["'self'", ...[...inlineStyles, ''].map(hashSource)],
    'img-src': ["'self'", 'blob:', 'data:'],
    'connect-src': ["'self'", 'blob:', 'data:', ...(catalogueUrl ? [new URL(catalogueUrl).origin] : [])],
    // On a cross-origin isolated page, Expo starts its workers from a blob that imports the real script.
    'worker-src': ["'self'", 'blob:'],
    'manifest-src': ["'self'"],
    'base-uri': ["'none'"],
    'form-action': ["'none'"],
  };
  const policy = Object.entries(directives)
    .map(([name, sources]) => [name, ...sources].join(' '))
    .join('; ');
  return html.replace(
    CHARSET_TAG,
    `${CHARSET_TAG}\n    <meta http-equiv="Content-Security-Policy" content="${policy}" />`,
  );
}
