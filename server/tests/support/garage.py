"""A throwaway Garage node, which is a real S3 server, on the loopback interface."""

import os
import secrets
import subprocess
from contextlib import contextmanager

import pytest

from app.settings import S3Settings
from dev.smtp_sink import find_free_port
from tests.support.processes import run_process, wait_until

GARAGE_BINARY = os.environ.get("GARAGE_BINARY")
REGION = "eu-self-hosted"
BUCKET = "reinblick"
CONFIG = """\
metadata_dir = "{directory}/meta"
data_dir = "{directory}/data"
db_engine = "sqlite"
replication_factor = 1
rpc_bind_addr = "127.0.0.1:{rpc_port}"
rpc_public_addr = "127.0.0.1:{rpc_port}"
rpc_secret = "{rpc_secret}"

[s3_api]
s3_region = "{region}"
api_bind_addr = "127.0.0.1:{s3_port}"
"""


@contextmanager
def run_garage(directory):
    """Yield the settings of an empty bucket. Skips the test unless GARAGE_BINARY is set."""
    if GARAGE_BINARY is None:
        pytest.skip("GARAGE_BINARY is not set")
    s3_port = find_free_port()
    config_path = directory / "garage.toml"
    config_path.write_text(
        CONFIG.format(
            directory=directory,
            rpc_port=find_free_port(),
            rpc_secret=secrets.token_hex(32),
            region=REGION,
            s3_port=s3_port,
        )
    )
    garage = [GARAGE_BINARY, "--config", config_path]
    key_id, key_secret = f"GK{secrets.token_hex(12)}", secrets.token_hex(32)
    with run_process([*garage, "server"], directory / "garage.log"):
        wait_until(lambda: subprocess.run([*garage, "status"], capture_output=True).returncode == 0)
        node_id = subprocess.check_output([*garage, "node", "id", "--quiet"], text=True)[:16]
        for arguments in (
            f"layout assign --zone test --capacity 1G {node_id}",
            "layout apply --version 1",
            f"key import --yes {key_id} {key_secret}",
            f"bucket create {BUCKET}",
            f"bucket allow --read --write {BUCKET} --key {key_id}",
        ):
            subprocess.run([*garage, *arguments.split()], check=True, capture_output=True)
        yield S3Settings(
            endpoint_url=f"http://127.0.0.1:{s3_port}",
            region=REGION,
            bucket=BUCKET,
            access_key_id=key_id,
            secret_access_key=key_secret,
        )
