export function createAccountSlice() {
  return {};
}
