import { DAY_MS } from '../../domain/dates';

const DELIVERIES_KEY = 'reminderDeliveries';

/**
 * Stores when each Android trigger last fired. notifee lists a repeat alike
 * before and after a delivery, and the process can end between two events.
 */
export function createDeliveryLog({ clock, keyValueStore }) {
  /** @returns {Record<string, number>} Instants by trigger id. */
  function readDeliveries() {
    try {
      return { ...JSON.parse(keyValueStore.getString(DELIVERIES_KEY) ?? '{}') };
    } catch {
      // Without the log, a delivered trigger is only rewritten later.
      return {};
    }
  }

  return {
    readDeliveries,

    recordDelivery(id) {
      const now = clock.getNow();
      const recentEntries = Object.entries(readDeliveries()).filter(
        ([, deliveredAt]) => Math.abs(now - deliveredAt) < DAY_MS,
      );
      const deliveries = { ...Object.fromEntries(recentEntries), [id]: now };
      keyValueStore.set(DELIVERIES_KEY, JSON.stringify(deliveries));
    },

    clearDeliveries: () => keyValueStore.remove(DELIVERIES_KEY),
  };
}
