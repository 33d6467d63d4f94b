// Browsers have Intl.PluralRules, so they are spared the polyfill that phones load.
export {};
