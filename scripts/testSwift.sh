#!/usr/bin/env bash
# Tests the Swift package and checks the syntax of the Swift files in ios/.
# Uses the `swift` on PATH, or, when SWIFT_CHROOT is set, the one in that root directory.
set -euo pipefail
cd "$(dirname "$0")/.."

if [[ -n "${SWIFT_CHROOT:-}" ]]; then
  # A private mount namespace removes both mounts when the command exits. This needs root.
  exec unshare --mount bash -euc '
    mount -t proc proc "$SWIFT_CHROOT/proc"
    mount --bind . "$SWIFT_CHROOT/mnt"
    exec chroot "$SWIFT_CHROOT" env -i HOME=/root PATH=/usr/bin bash /mnt/scripts/testSwift.sh'
fi

if ! command -v swift >/dev/null; then
  echo "swift was not found. Put Swift 6 on PATH, or set SWIFT_CHROOT to a root that has it." >&2
  exit 1
fi

swift test --package-path watch/swift
for target_directory in ios/Hapjang ios/HapjangWatch ios/HapjangComplication ios/WatchShared; do
  find "$target_directory" -name '*.swift' -exec swiftc -parse -parse-as-library {} +
done
