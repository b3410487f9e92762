import { Lang, parse } from '@ast-grep/napi';
import type { SgNode } from '@ast-grep/napi';
import { codegenConfig } from '../../package.json';
import { findCaptures, readText } from './projectFiles';

const adapterSource = readText('ios/Jotbell/CloudKit/RCTNativeCloudKit.mm');
const swiftClientSource = readText('ios/Shared/CloudKitClient.swift');

function readInterfaceMembers(filePath: string, interfaceName: string, kind: string): SgNode[] {
  const declaration = {
    kind: 'interface_declaration',
    has: { field: 'name', regex: `^${interfaceName}$` },
  };
  return parse(Lang.TypeScript, readText(filePath))
    .root()
    .findAll({ rule: { kind, inside: { kind: 'interface_body', inside: declaration } } });
}

function readClientProperties(interfaceName: string): SgNode[] {
  const filePath = 'src/services/sync/cloudKit/CloudKitClient.ts';
  return readInterfaceMembers(filePath, interfaceName, 'property_signature');
}

/** Returns the selector that React Native's codegen declares for a method of the spec. */
function getSpecSelector(method: SgNode): string {
  const name = method.field('name')?.text() ?? '';
  const labels = findCaptures(method.field('parameters')?.text() ?? '', /(\w+):/g);
  if (method.text().includes('): Promise<')) labels.push('resolve', 'reject');
  return labels.length === 0 ? name : `${[name, ...labels.slice(1)].join(':')}:`;
}

function getAdapterSelectors(): string[] {
  return findCaptures(adapterSource, /^- \(void\)([^{]+)\{/gm).map(
    (signature) => findCaptures(signature, /(\w+:)/g).join('') || signature.trim(),
  );
}

describe('the Objective-C++ adapter', () => {
  const specPath = 'src/native/specs/NativeCloudKit.ts';
  const specMethods = readInterfaceMembers(specPath, 'Spec', 'method_signature');

  it.each(specMethods.map(getSpecSelector))('implements %s', (selector) => {
    expect(getAdapterSelectors()).toContain(selector);
  });

  it('is the class that codegenConfig names', () => {
    expect(findCaptures(adapterSource, /^@implementation (\w+)/gm)).toEqual([
      codegenConfig.ios.modulesProvider.NativeCloudKit,
    ]);
  });
});

describe('the Swift client', () => {
  it('handles every operation of CloudKitOperations', () => {
    const operationNames = readClientProperties('CloudKitOperations').map((property) =>
      property.field('name')?.text(),
    );

    expect(findCaptures(swiftClientSource, /case "(\w+)":/g)).toEqual(operationNames);
  });

  const [codeProperty] = readClientProperties('CloudKitError');

  it.each(findCaptures(codeProperty?.text() ?? '', /'(\w+)'/g))('encodes the error %s', (code) => {
    expect(swiftClientSource).toContain(`return "${code}"`);
  });
});
