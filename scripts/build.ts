import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { Command } from 'commander';
import ts from 'typescript';

const ROOT = join(__dirname, '..');
const ENTRY_POINTS = ['main', 'worker', 'ops'];
const APP_ONLY_ASSETS = /assets[\\/](fonts|icon)/;

const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

function refuseDevCode(bundle: string, sources: string[]): void {
  const strays = sources.filter((source) => /^\/?(dev|tests|bench)\//.test(source));
  if (strays.length) throw new Error(`${bundle} holds development code: ${strays.join(', ')}`);
}

/** The folders of the packages that these files import, and of theirs. Whole, for their WebAssembly. */
function librariesOf(sources: string[]): string[] {
  const names = sources
    .flatMap(
      (path) => ts.preProcessFile(readFileSync(join(ROOT, path), 'utf8'), true, true).importedFiles,
    )
    .flatMap(({ fileName }) => /^(?!\.|node:)(@[^/]+\/)?[^/]+/.exec(fileName)?.[0] ?? []);
  const selector = [...new Set(names)].map(
    (name) => `:root > [name="${name}"], :root > [name="${name}"] *`,
  );
  const found = execFileSync('npm', ['query', selector.join()], { cwd: ROOT, maxBuffer: Infinity });
  return JSON.parse(found.toString()).map(({ location }: { location: string }) => location);
}

/** File for file rather than as one bundle, so that worker threads and data are found as in source. */
async function buildBackend(): Promise<void> {
  const out = join(ROOT, 'dist', 'backend');
  rmSync(out, { recursive: true, force: true });

  const program = ts.createProgram(
    ENTRY_POINTS.map((name) => join(ROOT, 'server', `${name}.ts`)),
    {
      rootDir: ROOT,
      outDir: out,
      target: ts.ScriptTarget.ES2023,
      // CommonJS that keeps `import()`, which packages with no CommonJS entry need.
      module: ts.ModuleKind.Node16,
      resolveJsonModule: true,
      noCheck: true,
    },
  );
  const sources = program
    .getSourceFiles()
    .map(({ fileName }) => relative(ROOT, fileName))
    .filter((path) => !path.includes('node_modules'));
  refuseDevCode('The server', sources);
  program.emit();

  for (const path of [...librariesOf(sources), 'assets', 'server/platform/migrations']) {
    cpSync(join(ROOT, path), join(out, path), {
      recursive: true,
      filter: (source) => !APP_ONLY_ASSETS.test(source),
    });
  }
  const scripts = {
    start: 'node server/main.js',
    worker: 'node server/worker.js',
    ops: 'node server/ops.js',
  };
  writeFileSync(join(out, 'package.json'), JSON.stringify({ private: true, scripts }, null, 2));
  console.log(`Built dist/backend from ${sources.length} source files.`);
}

function buildApp(): void {
  const out = join(ROOT, 'dist', 'app');
  // The Hermes compiler ships no Linux build for Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  // Metro's cache would keep an earlier build's EXPO_PUBLIC_ settings.
  const args = [
    'export',
    '--platform',
    'all',
    '--clear',
    '--source-maps',
    '--output-dir',
    out,
    ...bytecode,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

  // The maps list every module of a bundle; they are made only for this check.
  for (const map of filesUnder(out).filter((file) => file.endsWith('.map'))) {
    refuseDevCode(map, JSON.parse(readFileSync(map, 'utf8')).sources ?? []);
    rmSync(map);
  }
}

void new Command('npm run build --')
  .option('--no-app', 'build the backend only')
  .action(async ({ app }: { app: boolean }) => {
    await buildBackend();
    if (app) buildApp();
  })
  .parseAsync();
