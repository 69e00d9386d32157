#!/bin/sh
# The equivalent of Gradle's hermesFlags, which React Native's Xcode script lacks.
# The bundling phase of a release build sets HERMES_CLI_PATH to this file.
set -eu

exec "$DEFAULT_HERMES_CLI_PATH" -fstrip-function-names "$@"
