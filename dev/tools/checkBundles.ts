import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEMO_OWNER_EMAIL, DEMO_STUDIO } from '../demo/demoData';
import { REPOSITORY_ROOT, runExpo } from '../expoCli';
import { buildReleaseServer } from '../serverProcess';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^[./]*(dev|test|bench)\//;
const DEMO_TEXTS = [DEMO_OWNER_EMAIL, DEMO_STUDIO.name];

/** Throws if the bundle in `directory` holds a development file or demo data. */
function checkBundle(name: string, directory: string): void {
  const mapFile = readdirSync(directory).find((file) => file.endsWith('.map'));
  if (!mapFile) throw new Error(`The ${name} bundle in ${directory} has no source map`);
  const mapText = readFileSync(path.join(directory, mapFile), 'utf8');
  const { sources } = JSON.parse(mapText) as { sources: string[] };
  // Guards the pattern above: it works only while source paths are relative to the repository.
  if (!sources.some((source) => /^[./]*domain\//.test(source))) {
    throw new Error(`The source map of the ${name} bundle lists no file of domain/`);
  }

  const findings = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    ...DEMO_TEXTS.filter((text) => mapText.includes(text)),
  ];
  if (findings.length > 0) throw new Error(`The ${name} bundle contains ${findings.join(', ')}`);
  console.log(`The ${name} bundle has ${sources.length} modules, none from dev/, test/ or bench/.`);
}

async function checkBundles(): Promise<void> {
  buildReleaseServer();
  checkBundle('server', path.join(REPOSITORY_ROOT, 'server', 'dist'));

  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'stamproll-export-'));
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  try {
    await runExpo(
      [
        'export',
        ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
        ...bytecodeFlags,
        '--source-maps',
        'external',
        '--output-dir',
        outputDirectory,
      ],
      {
        EXPO_PUBLIC_API_URL: 'https://stamproll.example',
      },
    );
    for (const platform of PLATFORMS)
      checkBundle(platform, path.join(outputDirectory, '_expo', 'static', 'js', platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

void checkBundles();
