// Every browser has Intl.PluralRules of its own, so the web build leaves the polyfill out.
export type {};
