import { createClock } from '../../../src/domain/clock';
import { LANGUAGES } from '../../../src/domain/language';
import { parseTypedDate } from '../../../src/domain/typedDates/parseTypedDate';
import ar from './ar.json';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import italian from './it.json';
import ja from './ja.json';
import ko from './ko.json';
import pt from './pt.json';
import tr from './tr.json';
import uk from './uk.json';
import zh from './zh.json';

/** Model-labelled. The parser was developed against these tables, so they measure no accuracy. */
const TABLES = { ar, de, en, es, fr, it: italian, ja, ko, pt, tr, uk, zh };
/** A Friday. */
const NOW = createClock(Date.parse('2027-01-08T10:00Z'), 'UTC');

describe.each(LANGUAGES)('typed dates in %s', (language) => {
  it.each(TABLES[language].dated)('reads "%s" as "%s", due %s', (input, text, due) => {
    const [dueDate, dueTime = null] = due.split(' ');

    expect(parseTypedDate(input, language, NOW)).toEqual({ text, dueDate, dueTime });
  });

  it.each(TABLES[language].undated)('returns null for "%s"', (input) => {
    expect(parseTypedDate(input, language, NOW)).toBeNull();
  });
});
