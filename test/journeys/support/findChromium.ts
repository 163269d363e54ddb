import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(`Chromium was not found (tried ${commands.join(', ')}). Install it, or set CHROMIUM_PATH.`);
}
