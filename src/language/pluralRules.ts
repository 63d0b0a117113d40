// Hermes has no Intl.PluralRules, and without them i18next picks wrong Arabic plurals.
import 'intl-pluralrules';
