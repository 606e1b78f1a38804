#!/usr/bin/env bash
# Runs the server's tests, and those that need PostgreSQL, on a throwaway cluster on loopback.
set -euo pipefail
cd "$(dirname "$0")/.."

find_initdb() { command -v initdb || compgen -G '/usr/lib/postgresql/*/bin/initdb' | sort -V | tail -n 1; }

if [ -z "$(find_initdb || true)" ]; then
  echo "▸ Installing Debian's postgresql."
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq postgresql
fi
bin=$(dirname "$(find_initdb)")
cluster=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
as_owner=''
if [ "$(id -u)" = 0 ]; then
  chown postgres "$cluster"
  as_owner='runuser -u postgres --'
fi
export TEST_PG_CTL="cd / && $as_owner $bin/pg_ctl --silent --wait -D $cluster -l $cluster/log"
export TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres"
trap 'sh -c "$TEST_PG_CTL stop -m immediate"; rm -rf "$cluster"' EXIT

(cd / && $as_owner "$bin/initdb" --auth=trust --username=postgres --encoding=UTF8 --locale=C.UTF-8 --no-sync "$cluster" >/dev/null)
sh -c "$TEST_PG_CTL start -o '-p $port -k $cluster -c listen_addresses=127.0.0.1 -c fsync=off'"

echo '▸ The server suite on PostgreSQL.'
node --test --test-reporter=spec server/test/*.test.js
echo '▸ Two servers on one database, and a restart of PostgreSQL.'
node --test --test-reporter=spec --test-concurrency=1 server/test/postgres/*.test.js
