export const PickKindScreen = () => null;
