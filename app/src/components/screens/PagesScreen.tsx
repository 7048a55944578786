export const PagesScreen = () => null;
