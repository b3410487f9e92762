import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readText } from './projectFiles';

interface XcodeObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  mainGroup?: string;
  buildSettings?: Record<string, unknown>;
}

/** Reads a `project.pbxproj` file. Throws when it refers to an undefined object. */
export function readXcodeProject(projectPath: string) {
  const directory = path.posix.join(projectPath, '../..');
  const json = parse(readText(projectPath));
  const objects = json.objects as Record<string, XcodeObject>;
  const filePathsById = new Map<string | undefined, string>();

  function getObject(id = ''): XcodeObject {
    const object = objects[id];
    if (!object) throw new Error(`${projectPath} has no object with the id ${id}.`);
    return object;
  }

  function collectFilePaths(id: string | undefined, groupPath: string) {
    const object = getObject(id);
    // The other source trees hold build products and SDK frameworks.
    if (object.sourceTree !== '<group>' && object.sourceTree !== 'SOURCE_ROOT') return;
    const basePath = object.sourceTree === '<group>' ? groupPath : directory;
    const objectPath = path.posix.join(basePath, object.path ?? '');
    if (!object.children) filePathsById.set(id, objectPath);
    object.children?.forEach((childId) => collectFilePaths(childId, objectPath));
  }

  function getBuildPhasePaths(phaseType: string) {
    return Object.values(objects)
      .filter(({ isa }) => isa === phaseType)
      .flatMap(({ files = [] }) => files)
      .map((buildFileId) => filePathsById.get(getObject(buildFileId).fileRef));
  }

  collectFilePaths(getObject(json.rootObject).mainGroup, directory);
  return {
    directory,
    referencedPaths: [...filePathsById.values()],
    sourcePaths: getBuildPhasePaths('PBXSourcesBuildPhase'),
    resourcePaths: getBuildPhasePaths('PBXResourcesBuildPhase'),
    /** Returns the distinct values of a build setting across the configurations. */
    getSettingValues: (name: string) => [
      ...new Set(
        Object.values(objects).flatMap(({ buildSettings }) => buildSettings?.[name] ?? []),
      ),
    ],
  };
}
