export const RightsCardScreen = () => null;
