import subprocess
import time
from contextlib import contextmanager

WAIT_TIMEOUT_SECONDS = 90


def wait_until(condition):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was not met within {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(0.1)


@contextmanager
def run_process(command, log_path, **options):
    with (
        log_path.open("w") as log,
        subprocess.Popen(command, stdout=log, stderr=log, **options) as process,
    ):
        try:
            yield process
        finally:
            process.terminate()
