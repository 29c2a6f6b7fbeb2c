/** The header name of each field of a DrinkEntry, in the order of the export. */
export const COLUMN_NAMES = {
  id: 'id',
  takenAt: 'taken_at',
  dayKey: 'day_key',
  amountMl: 'amount_ml',
  source: 'source',
};

export const REQUIRED_FIELDS = ['takenAt', 'amountMl'];
