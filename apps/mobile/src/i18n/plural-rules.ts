// Hermes has no Intl.PluralRules, and without it i18next knows no ordinals.
import "intl-pluralrules";
