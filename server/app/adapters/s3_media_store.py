from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from app.errors import UpstreamError
from app.settings import S3Settings


@contextmanager
def translate_errors(object_key: str) -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise UpstreamError(f"S3 request for {object_key!r} failed: {error}") from error


class S3MediaStore:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.endpoint_url,
            region_name=settings.region,
            aws_access_key_id=settings.access_key_id,
            aws_secret_access_key=settings.secret_access_key.get_secret_value(),
            config=Config(
                signature_version="s3v4",
                connect_timeout=5,
                read_timeout=30,
                retries={"mode": "standard", "total_max_attempts": 2},
                max_pool_connections=40,
            ),
        )

    def put_object(self, object_key: str, content: bytes, content_type: str) -> None:
        with translate_errors(object_key):
            self._client.put_object(
                Bucket=self._bucket, Key=object_key, Body=content, ContentType=content_type
            )

    def get_object(self, object_key: str) -> bytes:
        with translate_errors(object_key):
            return self._client.get_object(Bucket=self._bucket, Key=object_key)["Body"].read()

    def delete_prefix(self, prefix: str) -> None:
        paginator = self._client.get_paginator("list_objects_v2")
        with translate_errors(prefix):
            for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix):
                object_keys = [entry["Key"] for entry in page.get("Contents", [])]
                if object_keys:
                    self._delete_objects(object_keys)

    def _delete_objects(self, object_keys: list[str]) -> None:
        response = self._client.delete_objects(
            Bucket=self._bucket, Delete={"Objects": [{"Key": key} for key in object_keys]}
        )
        # S3 reports failures of single objects inside a 200 response.
        if errors := response.get("Errors"):
            raise UpstreamError(f"S3 failed to delete {len(errors)} objects: {errors[0]}")

    def create_signed_url(self, object_key: str, lifetime: timedelta) -> str:
        return self._client.generate_presigned_url(
            "get_object",
            Params={"Bucket": self._bucket, "Key": object_key},
            ExpiresIn=int(lifetime.total_seconds()),
        )
