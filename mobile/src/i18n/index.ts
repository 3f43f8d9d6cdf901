export { i18n, languages, type Language } from './instance';
export { useErrorMessage } from './useErrorMessage';
export { useFormat, type Formatters } from './useFormat';
export { useLanguage } from './useLanguage';
export { useLanguageOptions } from './useLanguageOptions';
