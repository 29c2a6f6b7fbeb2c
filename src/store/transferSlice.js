export function createTransferSlice() {
  return {};
}
