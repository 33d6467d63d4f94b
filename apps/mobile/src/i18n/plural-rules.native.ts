// Hermes has no Intl.PluralRules. Each language's index adds its own rules to this polyfill.
import '@formatjs/intl-pluralrules/polyfill-force';
