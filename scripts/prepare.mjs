// npm runs `prepare` after every install in a checkout, and also when it packs one or installs it from git.
// Only packing sets npm_package_resolved, and only packing needs the build.
import { run } from './run.mjs';

if (process.env.npm_package_resolved) {
  const env = { npm_package_resolved: undefined };
  run('node scripts/install.mjs && node scripts/build.mjs && node scripts/build-server.mjs', { env });
}
