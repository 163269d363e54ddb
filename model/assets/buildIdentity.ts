import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { GENERATED_DIRECTORY, resolveRepositoryPath } from './paths';
import type { OutputFiles } from './runStep';

const EMBLEM_PATH = resolveRepositoryPath('mobile/app/assets/identity/emblem.svg');
const ICON_SIDE = 1024;
/** Android guarantees only the central 66 dp circle of an adaptive icon's 108 dp layers. */
const ANDROID_SAFE_ZONE_SCALE = 66 / 108;
const FULL_BLEED_STYLESHEET = '.window { clip-path: none }';
/** Paints what a one-colour icon keeps white, and what it cuts out black. */
const MONOCHROME_STYLESHEET = `
  .sky { display: none }
  .shape { fill: white }
  .line { stroke: white }
  .detail { fill: black }
`;

/** Renders the emblem in the centre of a transparent icon, at `scale` of the icon's side. */
async function renderEmblem(scale: number, stylesheet?: string): Promise<Sharp> {
  const margin = Math.ceil((ICON_SIDE * (1 - scale)) / 2);
  const png = await sharp(await readFile(EMBLEM_PATH), { svg: { stylesheet } })
    .resize(ICON_SIDE - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' })
    .toBuffer();
  return sharp(png);
}

/** Android tints a monochrome icon through its alpha channel alone. */
async function renderMonochromeIcon(): Promise<Sharp> {
  const emblem = await renderEmblem(ANDROID_SAFE_ZONE_SCALE, MONOCHROME_STYLESHEET);
  const alpha = await emblem.flatten({ background: 'black' }).extractChannel('green').toBuffer();
  return sharp({
    create: { width: ICON_SIDE, height: ICON_SIDE, channels: 3, background: 'black' },
  }).joinChannel(alpha);
}

export async function buildIdentity(): Promise<OutputFiles> {
  const images = {
    'icon.png': (await renderEmblem(1, FULL_BLEED_STYLESHEET)).removeAlpha(),
    'adaptive-icon.png': await renderEmblem(ANDROID_SAFE_ZONE_SCALE),
    'monochrome-icon.png': await renderMonochromeIcon(),
    'splash-icon.png': await renderEmblem(1),
  };
  const outputFiles = new Map<string, Uint8Array>();
  for (const [fileName, image] of Object.entries(images)) {
    outputFiles.set(path.join(GENERATED_DIRECTORY, fileName), await image.png().toBuffer());
  }
  return outputFiles;
}
