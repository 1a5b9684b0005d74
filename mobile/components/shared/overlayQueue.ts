/**
 * iOS drops a modal, a picker or a share sheet that is presented while another modal is leaving,
 * so whatever follows an overlay waits here until none is.
 */
let leaving = 0;
const waiting = new Set<() => void>();

function release(): void {
  for (const task of [...waiting]) if (leaving === 0 && waiting.delete(task)) task();
}

/** Marks an overlay as leaving, until the returned function is called. */
export function holdQueue(): () => void {
  leaving += 1;
  return () => {
    leaving -= 1;
    setTimeout(release);
  };
}

/** Runs `task` as soon as no overlay is leaving. The returned function cancels it. */
export function whenQueueIsFree(task: () => void): () => void {
  if (leaving === 0) task();
  else waiting.add(task);
  return () => waiting.delete(task);
}

/** For an event handler that has just closed an overlay, which starts to leave on the next render. */
export function afterOverlays(task: () => void): void {
  setTimeout(() => whenQueueIsFree(task));
}
