#!/usr/bin/env bash
# Installs the package outside the checkout, as an owner does, and starts it.
# With --git it installs this repository's last commit by its git URL, in place of the tarball.
set -euo pipefail
checkout=$PWD
folder=$(mktemp -d)
trap 'kill "${server:-}" 2>/dev/null && wait; rm -rf "$folder"' EXIT

if [ "${1:-}" = --git ]; then
  package="git+file://$checkout"
else
  npm pack --pack-destination "$folder" --loglevel=error >/dev/null
  package=$(echo "$folder"/*.tgz)
fi
cd "$folder"
echo '{}' >package.json
npm install --no-audit --no-fund --prefer-offline --loglevel=error "$package"

node_modules/.bin/sports-complex --version
touch output
PORT=0 HOST=127.0.0.1 DATA_DIR=data DATABASE_URL='' node_modules/.bin/sports-complex start >output 2>&1 &
server=$!
for _ in $(seq 120); do
  if grep -q 'Set-up code' output || ! kill -0 "$server"; then break; fi
  sleep 1
done
cat output
node --input-type=module - "$(grep -o 'http://[0-9.:]*' output)" <<'JS'
import assert from 'node:assert';
const get = (path) => fetch(process.argv[2] + path);
assert.equal((await get('/api/v1/health')).status, 200);
const [, script] = /<script src="([^"]+)"/.exec(await (await get('/')).text());
assert.match((await get(script)).headers.get('content-type'), /javascript/);
console.log('The installed command serves the API and the web app.');
JS
