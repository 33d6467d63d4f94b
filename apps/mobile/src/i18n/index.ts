export { useTranslation } from 'react-i18next';
export { useFormat } from './format';
export { setInterfaceLanguage } from './instance';
export { INTERFACE_LANGUAGES } from './languages';
export { useWording } from './wording';
export { asPrinted, quoted } from './label-text';
