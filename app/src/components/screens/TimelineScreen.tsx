export const TimelineScreen = () => null;
