const { spawn } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  const command = require.resolve('../../../../dist/cli/gluten-scanner.js');
  const server = spawn(process.execPath, [command, 'serve', '--port', '0'], { stdio: ['ignore', 'pipe', 'inherit'] });
  globalThis.catalogueServer = server;
  const [greeting] = await once(server.stdout, 'data');
  process.env.TEST_CATALOGUE_URL = /http:\S+/.exec(greeting)[0];
};
