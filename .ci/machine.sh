# The programs that the tests need, installed where they are missing.

programs=${XDG_CACHE_HOME:-$HOME/.cache}/food-discovery
seaweed_home=$programs/seaweedfs
lts_node_home=$programs/node

weed_path() { command -v weed || echo "$seaweed_home/bin/weed"; }

postgres_bin() {
  local initdb
  initdb=$(compgen -G '/usr/lib/postgresql/*/bin/initdb' | sort -V | tail -1) && dirname "$initdb"
}

install_system_packages() {
  local missing=()
  command -v chromium || missing+=(chromium)
  command -v openssl || missing+=(openssl)
  command -v pgbouncer || missing+=(pgbouncer)
  postgres_bin || missing+=(postgresql)
  if ((${#missing[@]} > 0)); then
    apt-get update -q
    DEBIAN_FRONTEND=noninteractive apt-get install -qy "${missing[@]}"
  fi
  if [[ ! -x $(weed_path) ]]; then
    micromamba create -qy -p "$seaweed_home" --override-channels -c conda-forge seaweedfs
  fi
  if [[ ! -x $lts_node_home/bin/node ]]; then
    micromamba create -qy -p "$lts_node_home" --override-channels -c conda-forge nodejs=24
  fi
}

# PostgreSQL does not run as root.
postgres_tool() {
  local as=()
  ((EUID != 0)) || as=(runuser -u postgres --)
  (cd "$work" && "${as[@]}" "$(postgres_bin)/$1" -D "$work/postgres" "${@:2}")
}

# Sets postgres_url. The tests that crash a database start their own, so this one need not sync.
start_postgres() {
  local port
  port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { process.stdout.write(String(s.address().port)); s.close(); })')
  mkdir "$work/postgres"
  ((EUID != 0)) || chown postgres "$work/postgres"
  postgres_tool initdb -U postgres -A trust -E UTF8 --locale=C.UTF-8 --no-sync >/dev/null
  postgres_tool pg_ctl start -s -l "$work/postgres/log" \
    -o "-p $port -F -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c max_connections=400"
  postgres_url=postgres://postgres@127.0.0.1:$port/postgres
}

stop_postgres() {
  [[ -z ${postgres_url:-} ]] || postgres_tool pg_ctl stop -s -m immediate
}
