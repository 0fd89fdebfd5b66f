import { createPersistentAtom, previewStore } from '../previewStore';
import { assertPermission, getPermissionStatus, promptForPermission } from './permissions';

export const calendarEventsAtom = createPersistentAtom('calendarEvents', []);

const updateEvents = (update) => {
  assertPermission('calendar');
  previewStore.set(calendarEventsAtom, update);
};

const excludeEvent = (events, id) => events.filter((event) => event.id !== id);

export const calendar = {
  hasPermission: async () => getPermissionStatus('calendar') === 'granted',
  requestPermission: async () => {
    await promptForPermission('calendar');
    assertPermission('calendar');
  },
  listEvents: async () => {
    assertPermission('calendar');
    return previewStore.get(calendarEventsAtom);
  },
  saveEvent: async ({ id, date, title, description }) => {
    const event = { id: id ?? crypto.randomUUID(), date, title, description };
    updateEvents((events) => [...excludeEvent(events, event.id), event]);
    return event.id;
  },
  removeEvent: async (id) => updateEvents((events) => excludeEvent(events, id)),
  removeCalendar: async () => updateEvents(() => []),
};
