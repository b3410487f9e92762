// The files in this directory declare only the calls that the host makes. `npm run test:desktop`
// runs them against the real libraries.

declare const console: { warn(format: string, ...values: string[]): void };

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare class TextDecoder {
  constructor(encoding?: 'utf-8', options?: { fatal: boolean });
  decode(bytes: Uint8Array): string;
}

declare function setTimeout(callback: () => void, delayMs: number): object;
declare function setInterval(callback: () => void, intervalMs: number): object;
declare function clearTimeout(timer: object | undefined): void;

interface ImportMeta {
  url: string;
}

declare module 'system' {
  const System: { programArgs: string[]; exit(status: number): never };
  export default System;
}

declare module '*.svg?raw' {
  const source: string;
  export default source;
}
