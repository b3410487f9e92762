import { screen } from '@testing-library/react-native';

export function getRow(text: string) {
  return screen.getByRole('button', { name: `Edit ${text}` });
}

export function getScreenTitle(): string {
  return screen.getAllByRole('heading')[0].props.children;
}

/** Returns the visible list in order: `# Title` for a section header, and the text of each row. */
export function getListOutline(): string[] {
  const [, ...elements] = screen.getAllByRole(/^(heading|checkbox)$/);
  return sortByCellIndex(elements).map(({ props }) =>
    props.role === 'heading' ? `# ${props.children}` : props.accessibilityLabel,
  );
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
export function sortByCellIndex(elements) {
  const getCellIndex = (element) =>
    findAncestor(element, ({ props }) => props.index !== undefined).props.index;
  return [...elements].sort((first, second) => getCellIndex(first) - getCellIndex(second));
}

export function findAncestor({ parent }, isMatch) {
  return isMatch(parent) ? parent : findAncestor(parent, isMatch);
}
