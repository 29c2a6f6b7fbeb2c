import { DAY_MS } from '../../domain/dates';

const DELIVERIES_KEY = 'reminderDeliveries';

/**
 * Stores when each Android trigger last fired. notifee lists a repeat alike
 * before and after a delivery, and the process can end between two events.
 * A missing entry only postpones a rewrite, so a storage error is not fatal.
 */
export function createDeliveryLog({ clock, keyValueStore }) {
  /** @returns {Record<string, number>} Instants by trigger id. */
  function readDeliveries() {
    try {
      return { ...JSON.parse(keyValueStore.getString(DELIVERIES_KEY) ?? '{}') };
    } catch {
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
      try {
        keyValueStore.set(DELIVERIES_KEY, JSON.stringify(deliveries));
      } catch {
        // The reschedule that follows a delivery must still run.
      }
    },

    clearDeliveries: () => keyValueStore.remove(DELIVERIES_KEY),
  };
}
