// Hermes has no Intl.PluralRules, without which i18next counts every language as English does.
import 'intl-pluralrules'
