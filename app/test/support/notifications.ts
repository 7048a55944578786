// expo-notifications in memory.

export const centre = { permission: 'undetermined', answer: 'granted', waiting: new Map(), shown: new Map() };

export function resetNotifications() {
  Object.assign(centre, { permission: 'undetermined', answer: 'granted', waiting: new Map(), shown: new Map() });
}

export const SchedulableTriggerInputTypes = { DATE: 'date', CALENDAR: 'calendar' };
export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => {};
export const getPermissionsAsync = async () => ({ status: centre.permission });
export const requestPermissionsAsync = async () => ({ status: (centre.permission = centre.answer) });
export const scheduleNotificationAsync = async (request) => void centre.waiting.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (id) => void centre.waiting.delete(id);
export const getAllScheduledNotificationsAsync = async () => [...centre.waiting.values()];
export const getPresentedNotificationsAsync = async () => [...centre.shown.values()].map((request) => ({ request }));
export const dismissNotificationAsync = async (id) => void centre.shown.delete(id);
