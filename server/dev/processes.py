"""The child processes of a development server."""

import subprocess
import sys
import time

from dev.environment import SERVER_DIRECTORY

POLL_INTERVAL_SECONDS = 0.2
SHUTDOWN_TIMEOUT_SECONDS = 8


def build_commands(*, host: str, port: int, reload: bool, simulator: bool) -> list[list[str]]:
    """Return the arguments of `python -m` for each process."""
    api_command = ["uvicorn", "dev.app:create_dev_app", "--factory", "--log-level", "warning"]
    api_command += ["--host", host, "--port", str(port)]
    if reload:
        api_command += ["--reload", "--reload-dir", "src"]
    commands = [api_command, ["dev.worker"]]
    if simulator:
        api_host = "127.0.0.1" if host == "0.0.0.0" else host
        commands.append(["dev.simulator", f"http://{api_host}:{port}"])
    return commands


def run_processes(commands: list[list[str]]) -> None:
    """Run `commands` until one exits or this process is interrupted, then terminate the rest."""
    processes = [
        subprocess.Popen([sys.executable, "-m", *command], cwd=SERVER_DIRECTORY)
        for command in commands
    ]
    try:
        while all(process.poll() is None for process in processes):
            time.sleep(POLL_INTERVAL_SECONDS)
    finally:
        for process in processes:
            process.terminate()
        for process in processes:
            try:
                process.wait(SHUTDOWN_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                process.kill()
