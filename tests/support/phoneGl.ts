import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = 'node_modules/expo-gl/common';

/** Of recorded GL calls, those that expo-gl's native source does not carry out. */
export function missingOnPhones(calls: string[]): string[] {
  const source = readdirSync(FOLDER)
    .filter((file) => /^EXWebGLMethods.*\.cpp$/.test(file))
    .map((file) => readFileSync(`${FOLDER}/${file}`, 'utf8'))
    .join('\n');
  const namesIn = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map((match) => match[1]);
  const casesIn = (block: RegExp) => namesIn(block.exec(source)[0], /case GL_(\w+)/g);

  const methods = namesIn(source, /^(?:SIMPLE_)?NATIVE_METHOD\(\s*(\w+)/gm);
  const refusedParameters = casesIn(/\/\/ Unimplemented\.\.\.[^]*?throw/);
  const pixelSettings = casesIn(/NATIVE_METHOD\(pixelStorei\)[^]*?default:/);

  return calls.filter((call) => {
    const [method, detail] = call.split(' ');
    if (!detail) return !methods.includes(method);
    if (method === 'pixelStorei') return !pixelSettings.includes(detail);
    return method !== 'getParameter' || refusedParameters.some((name) => name.endsWith(detail));
  });
}
