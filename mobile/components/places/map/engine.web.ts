export function hasMapEngine(): boolean {
  return true;
}
