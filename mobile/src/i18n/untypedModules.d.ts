declare module 'intl-pluralrules';
declare module 'moment/locale/*';
