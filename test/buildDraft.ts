import { EMPTY_DRAFT } from '../src/domain/draft';
import type { Draft } from '../src/domain/draft';

export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return { ...EMPTY_DRAFT, text: 'Call the plumber', ...overrides };
}
