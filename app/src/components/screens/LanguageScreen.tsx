export const LanguageScreen = () => null;
