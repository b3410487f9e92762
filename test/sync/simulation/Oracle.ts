import type { Reminder } from '../../../src/domain/reminder';

// This file restates the conflict rule, and imports no code from the app.

function toCanonicalJson(reminder: Reminder): string {
  return JSON.stringify(reminder, Object.keys(reminder).sort());
}

/** The version with the greater rank wins. */
function getRank(reminder: Reminder): string {
  return `${reminder.updatedAt} ${Number(reminder.deleted)} ${toCanonicalJson(reminder)}`;
}

/** Computes the records that every device must end with. */
export class Oracle {
  private readonly authoredRanks = new Set<string>();
  private readonly persistedByRank = new Map<string, Reminder>();

  /** Records the version `next` that a user action made from `previous`. */
  recordUserChange(previous: Reminder | undefined, next: Reminder) {
    if (previous && next.updatedAt <= previous.updatedAt) {
      throw new Error(`updatedAt ${next.updatedAt} is not after ${previous.updatedAt}.`);
    }
    this.authoredRanks.add(getRank(next));
  }

  recordStorageWrite(entries: ReadonlyMap<string, string>) {
    entries.forEach((json, key) => {
      if (!key.startsWith('reminder:')) return;
      const { reminder } = JSON.parse(json);
      this.persistedByRank.set(getRank(reminder), reminder);
    });
  }

  /** Returns, for each id, the newest version that a user made and any device persisted. */
  getExpectedRecords(): Reminder[] {
    const oldestFirst = [...this.authoredRanks]
      .sort()
      .flatMap((rank) => this.persistedByRank.get(rank) ?? []);
    return [...new Map(oldestFirst.map((reminder) => [reminder.id, reminder])).values()];
  }
}
