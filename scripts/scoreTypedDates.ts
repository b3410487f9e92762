/** Scores the typed-date parser on the held-out phrases, and lists each one that it gets wrong. */
import { readFileSync } from 'node:fs';
import { createClock } from '../src/domain/clock';
import { LANGUAGES } from '../src/domain/language';
import { parseTypedDate } from '../src/domain/typedDates/parseTypedDate';

interface PhraseTable {
  dated: [input: string, text: string, dueDate: string, dueTime: string | null][];
  undated: string[];
}

const NOW = createClock(Date.parse('2027-01-08T10:00:00Z'), 'UTC');
const counts = { dated: 0, rightDate: 0, rightDateAndText: 0, undated: 0, falseChip: 0 };

for (const language of LANGUAGES) {
  const json = readFileSync(`test/typedDates/heldOut/${language}.json`, 'utf8');
  const { dated, undated } = JSON.parse(json) as PhraseTable;
  counts.dated += dated.length;
  counts.undated += undated.length;

  for (const [input, text, dueDate, dueTime] of dated) {
    const result = parseTypedDate(input, language, NOW);
    const isDateRight = result?.dueDate === dueDate && result.dueTime === dueTime;
    if (isDateRight) counts.rightDate += 1;
    if (isDateRight && result.text === text) counts.rightDateAndText += 1;
    else console.log(`${language}: "${input}" gives ${JSON.stringify(result)}`);
  }
  for (const input of undated) {
    const result = parseTypedDate(input, language, NOW);
    if (result === null) continue;
    counts.falseChip += 1;
    console.log(`${language}: "${input}" gives the false chip ${JSON.stringify(result)}`);
  }
}

console.log(counts);
