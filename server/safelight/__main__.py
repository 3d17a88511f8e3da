from safelight.cli import cli

cli(prog_name="python -m safelight")
