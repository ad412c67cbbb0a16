from gantry.cli import cli

cli(prog_name="python -m gantry")
