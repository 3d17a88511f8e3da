import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from safelight.settings import SERVER_DIRECTORY

WAIT_TIMEOUT_S = 60
COMMAND = [sys.executable, "-m", "safelight"]


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_S
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after timeout_s={WAIT_TIMEOUT_S}")
        time.sleep(0.02)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def run_command(*arguments: str) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [*COMMAND, *arguments], cwd=SERVER_DIRECTORY, capture_output=True, text=True
    )


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int
    log_path: Path

    @property
    def base_url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def read_log(self) -> str:
        return self.log_path.read_text()

    def is_ready(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"the server exited:\n{self.read_log()}")
        return "Cleanup finished" in self.read_log() and is_listening(self.port)


@contextmanager
def run_server(log_directory: Path, environment: Mapping[str, str]) -> Iterator[ServerProcess]:
    """Run `python -m safelight serve` on loopback, and yield after its first cleanup."""
    port = find_free_port()
    log_path = log_directory / f"server-{port}.log"
    with (
        log_path.open("wb") as log,
        subprocess.Popen(
            [*COMMAND, "serve"],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment, "HOST": "127.0.0.1", "PORT": str(port)},
            stdout=log,
            stderr=log,
        ) as process,
    ):
        try:
            server = ServerProcess(process, port, log_path)
            wait_until(server.is_ready)
            yield server
        finally:
            process.kill()
