// Hermes has no plural rules, and without them i18next would use English ones for every language.
import 'intl-pluralrules';
