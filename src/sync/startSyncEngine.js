export function startSyncEngine() {
  return { stopEngine() {} };
}
