export const FamilyPlanScreen = () => null;
