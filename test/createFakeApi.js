export function createFakeApi() {
  return {};
}
