"""Private server processes that tests can kill and restart."""

import os
import shutil
import socket
import subprocess
import threading
from collections import Counter
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx2
import psutil

from dev.harness import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def has_exited(process):
    try:
        return process.status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True


class ManagedProcess:
    def __init__(self, command, log_path, port=None, environment=None, **popen_options):
        self.port = port
        self.url = f"http://127.0.0.1:{port}"
        self._command = [str(argument) for argument in command]
        self._log_path = log_path
        self._environment = {"PYTHONPATH": str(SERVER_DIRECTORY), **(environment or {})}
        self._popen_options = popen_options
        self._process = None

    def start(self):
        with self._log_path.open("a") as log:
            self._process = subprocess.Popen(
                self._command,
                env=os.environ | self._environment,
                stdout=log,
                stderr=log,
                **self._popen_options,
            )
        if self.port:
            wait_until(lambda: is_port_open(self.port) or self._process.poll() is not None)
            assert self._process.poll() is None, self.read_log()
        return self

    def kill(self):
        """Send SIGKILL to the process and its descendants."""
        if self._process.poll() is not None:
            return
        parent = psutil.Process(self._process.pid)
        parent.suspend()
        processes = [parent, *parent.children(recursive=True)]
        for process in processes:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self._process.wait()
        wait_until(lambda: all(has_exited(process) for process in processes))

    @contextmanager
    def suspend(self):
        process = psutil.Process(self._process.pid)
        process.suspend()
        try:
            yield
        finally:
            process.resume()

    def read_log(self):
        return self._log_path.read_text()


def find_postgres_directory():
    """Debian keeps the server programs off PATH."""
    if path := shutil.which("initdb"):
        return Path(path).resolve().parent
    return max(Path("/usr/lib/postgresql").glob("*/bin"), default=None)


@contextmanager
def generate_load(base_url, get_path):
    """Request `get_path(index)` in a loop from four threads; yield the status code counts."""
    status_counts = Counter()
    is_stopped = threading.Event()

    def send_requests():
        with httpx2.Client(base_url=base_url, timeout=30, trust_env=False) as client:
            while not is_stopped.wait(0.05):
                try:
                    status_counts[client.get(get_path(status_counts.total())).status_code] += 1
                except httpx2.TransportError as error:
                    status_counts[type(error).__name__] += 1

    threads = [threading.Thread(target=send_requests) for _ in range(4)]
    for thread in threads:
        thread.start()
    try:
        yield status_counts
    finally:
        is_stopped.set()
        for thread in threads:
            thread.join()
