/** Loads for a copy of venues that is held in memory. They run one at a time, so none undoes a later one. */
export class Reloads {
  private readonly load: (venueIds: string[]) => Promise<void>;
  private readonly stale = new Set<string>();
  private loading: Promise<unknown> = Promise.resolve();

  constructor(load: (venueIds: string[]) => Promise<void>) {
    this.load = load;
  }

  /** Writes that finish together share one load. After a failed load, the next makes up for it. */
  readonly reload = (venueIds: string[]): Promise<void> => {
    for (const id of venueIds) this.stale.add(id);
    return this.inTurn(async () => {
      const ids = [...this.stale];
      this.stale.clear();
      try {
        if (ids.length > 0) await this.load(ids);
      } catch (error) {
        for (const id of ids) this.stale.add(id);
        throw error;
      }
    });
  };

  inTurn(load: () => Promise<void>): Promise<void> {
    const turn = this.loading.then(load);
    this.loading = Promise.allSettled([turn]);
    return turn;
  }
}
