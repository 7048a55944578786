export const ExplanationScreen = () => null;
