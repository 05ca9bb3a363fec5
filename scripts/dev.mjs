/** Runs the development server, Metro and the browser preview until one of them exits. */

import concurrently from 'concurrently';

const SERVER_ADDRESS = process.env.BIND_ADDRESS ?? '127.0.0.1:3000';
const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5173';

console.log(`
  Preview  http://127.0.0.1:${PREVIEW_PORT}
  Server   http://${SERVER_ADDRESS} (the first build takes a few minutes)
  Metro    http://127.0.0.1:${METRO_PORT}
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'cargo run --manifest-path server/Cargo.toml --bin posolo-dev' },
    {
      name: 'metro',
      command: `react-native start --host 127.0.0.1 --port ${METRO_PORT} --no-interactive`,
    },
    { name: 'preview', command: `vite dev/preview --port ${PREVIEW_PORT}` },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

// concurrently has already printed which command failed.
result.catch(() => {
  process.exitCode = 1;
});
