import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import type { SgNode } from '@ast-grep/napi';
import { findFiles, readText } from './projectFiles';

// The Kotlin grammar rejects the valid `a.call().property = value`. Assign the result to a `val`.
registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from an error with an `ERROR` node, or by inserting an empty token. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

function findErrorLineNumbers(language: string, source: string): number[] {
  return findErrorNodes(parse(language, source).root()).map((node) => node.range().start.line + 1);
}

it.each([
  ['swift', 'func run() {\n  print("a"\n}\n'],
  ['swift', 'final class Host {\n  func run() {\n}\n'],
  ['swift', 'let = = 1\n'],
  ['kotlin', 'fun run() {\n  println("a"\n}\n'],
  ['kotlin', 'class Host {\n  fun run() {\n}\n'],
  ['kotlin', 'val = = 1\n'],
])('finds the error in the %s sample %j', (language, source) => {
  expect(findErrorLineNumbers(language, source)).not.toEqual([]);
});

describe.each([
  ['swift', [...findFiles('ios', /\.swift$/), ...findFiles('desktop', /\.swift$/)]],
  ['kotlin', findFiles('android', /\.kt$/)],
])('%s', (language, filePaths) => {
  it.each(filePaths)('%s has no syntax error', (filePath) => {
    expect(findErrorLineNumbers(language, readText(filePath))).toEqual([]);
  });
});
