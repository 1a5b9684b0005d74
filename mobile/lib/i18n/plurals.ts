// Hermes has no Intl.PluralRules, which i18next needs for counts.
import 'intl-pluralrules';
