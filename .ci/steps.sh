# Runs steps side by side. Each prints its output in one piece when it ends.

# Steps also wait for servers and browsers, so one more than there are cores keeps those busy.
slots=$(($(nproc) + 1))

# start NAME COMMAND...
start() {
  local name=$1
  shift
  while (($(jobs -rp | wc -l) >= slots)); do sleep 1; done
  (
    set +e
    began=$SECONDS
    (
      set -e
      "$@"
    ) >"$work/$name.log" 2>&1 </dev/null
    status=$?
    verdict=passed
    if ((status != 0)); then
      verdict=FAILED
      echo "$name" >>"$work/failed"
    fi
    flock 9
    echo "== $name $verdict in $((SECONDS - began)) s"
    cat "$work/$name.log"
  ) 9>>"$work/printing" &
}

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
