import { createFilter } from './filter';
import type { Section } from './grouping';
import type { Reminder } from './reminder';

/** A `Section` item stands for its header, and its reminders follow it. */
export type ListItem = Section | Reminder;

export function isSection(item: ListItem): item is Section {
  return !('id' in item);
}

export function getListItemKey(item: ListItem): string {
  if (!isSection(item)) return item.id;
  return item.heading.kind === 'date' ? item.heading.date : item.heading.kind;
}

/** Flattens the reminders that match `filterText`, leaving out sections without a match. */
export function buildListItems(sections: readonly Section[], filterText: string): ListItem[] {
  const matchesFilter = createFilter(filterText);
  const items: ListItem[] = [];
  for (const { heading, reminders } of sections) {
    const matches = matchesFilter ? reminders.filter(matchesFilter) : reminders;
    if (matches.length === 0) continue;
    items.push({ heading, reminders: matches });
    for (const reminder of matches) items.push(reminder);
  }
  return items;
}
