export const sync = {
  offline_zero: 'Offline · check-in still works',
  offline_one: 'Offline · {{count}} pending, safe on this phone',
  offline_other: 'Offline · {{count}} pending, safe on this phone',
};
