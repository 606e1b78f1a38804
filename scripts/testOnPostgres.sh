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
PATH="$bin:$PATH"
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
cat >>"$cluster/postgresql.conf" <<END
port = $port
listen_addresses = '127.0.0.1'
unix_socket_directories = ''
max_connections = 300
fsync = off
full_page_writes = off
autovacuum = off
END
sh -c "$TEST_PG_CTL start"

run_tests() { node --test --test-reporter=spec "$@"; }
if [ $# -gt 0 ]; then
  run_tests "$@"
else
  echo '▸ The server suite on PostgreSQL.'
  # A file for each core, since a test and its database mostly take turns.
  run_tests --test-concurrency="$(nproc)" $(find server/test -name '*.test.js' -not -path '*/postgres/*')
  # Apart, since it restarts the cluster.
  echo '▸ Two servers on one database.'
  run_tests server/test/postgres/*.test.js
fi
