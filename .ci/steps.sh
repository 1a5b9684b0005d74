# Runs steps side by side, within the machine's cores. Each prints its output in one piece when it ends.

cores=$(nproc)
declare -A cores_of pid_of

cores_in_use() {
  local pid sum=0
  for pid in $1; do sum=$((sum + cores_of[$pid])); done
  echo "$sum"
}

# start CORES NAME COMMAND...: the step is told its cores in TEST_WORKERS.
start() {
  local wanted=$(($1 < cores ? $1 : cores)) name=$2
  shift 2
  until jobs -rp >"$work/running" && (($(cores_in_use "$(<"$work/running")") + wanted <= cores)); do
    sleep 0.5
  done
  (
    set +e
    began=$SECONDS
    (
      set -e
      export TEST_WORKERS=$wanted
      "$@"
    ) >"$work/$name.log" 2>&1 </dev/null
    status=$?
    result=passed
    if ((status != 0)); then
      result=FAILED
      echo "$name" >>"$work/failed"
    fi
    flock 9
    echo "== $name $result in $((SECONDS - began)) s"
    cat "$work/$name.log"
  ) 9>>"$work/printing" &
  cores_of[$!]=$wanted
  pid_of[$name]=$!
}

# after NAME: waits for that step.
after() { wait "${pid_of[$1]}"; }

# Waits for the steps that were started, and ends the run if any failed.
finish() {
  wait
  [[ -e $work/failed ]] || return 0
  # Again at the end, where a reader of a shortened log looks.
  while read -r name; do
    echo "== The end of $name"
    tail -n 100 "$work/$name.log" | cut -c 1-300
  done <"$work/failed"
  echo 'These steps failed:'
  cat "$work/failed"
  exit 1
}
