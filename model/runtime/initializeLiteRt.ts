import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { loadLiteRt } from '@litertjs/core';
import { printRuntimeError } from './compileClassifier';

/** The build without relaxed SIMD, whose results depend on neither the Node version nor the processor. */
const WASM_LOADER_FILE = 'litert_wasm_compat_internal.js';

let initialization: Promise<void> | undefined;

/** Loads LiteRT's WebAssembly module into this Node process. Later calls share the first load. */
export function initializeLiteRt(): Promise<void> {
  initialization ??= loadWasmModule();
  return initialization;
}

async function loadWasmModule(): Promise<void> {
  const entryPath = createRequire(import.meta.url).resolve('@litertjs/core');

  // @litertjs/core targets browsers, so it is given the globals of a web worker.
  Object.assign(globalThis, {
    self: globalThis,
    importScripts: importModuleFactory,
    Module: { printErr: printRuntimeError },
  });

  // loadLiteRt always probes for WebGPU, and warns with a stack trace that Node has none.
  const { warn } = console;
  console.warn = () => undefined;
  try {
    await loadLiteRt(path.resolve(entryPath, '../../wasm', WASM_LOADER_FILE));
  } finally {
    console.warn = warn;
  }
}

/** Runs Emscripten's CommonJS loader, which `require` rejects because its package is an ES module. */
function importModuleFactory(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname', '__filename'], { filename: scriptPath });
  const moduleFactory: unknown = runScript(createRequire(scriptPath), path.dirname(scriptPath), scriptPath);
  Object.assign(globalThis, { ModuleFactory: moduleFactory });
}
