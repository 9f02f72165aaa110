import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

// Bundles each webviews/<name>/main.ts into one self-contained HTML string, so that pages load offline.

const OUTPUT_DIRECTORY = 'webviews/generated';
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:; " +
  'img-src http: https: data:; connect-src http: https:; media-src http: https: blob:; worker-src blob:';

async function buildPage(name: string): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [`webviews/${name}/main.ts`, `webviews/${name}/style.css`],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome100', 'safari16'],
    loader: { '.png': 'empty', '.woff2': 'dataurl' },
  });
  const getOutput = (extension: string): string =>
    outputFiles.find(({ path }) => path.endsWith(extension))?.text ?? '';
  const html = `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Headgate ${name}</title>
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${getOutput('.css')}</style></head><body><div id="root"></div><script>${getOutput('.js')}</script></body></html>`;
  await writeFile(
    `${OUTPUT_DIRECTORY}/${name}.ts`,
    `export const ${name}PageHtml: string = ${JSON.stringify(html)};\n`,
  );
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const entries = await readdir('webviews', { withFileTypes: true });
await Promise.all(
  entries
    .filter((entry) => entry.isDirectory() && entry.name !== 'generated')
    .map(({ name }) => buildPage(name)),
);
