from datetime import timedelta
from typing import Protocol


class MediaStore(Protocol):
    """Object storage. Every object key starts with "<company id>/".

    Methods raise `UpstreamError` when the store is unreachable or an object is missing.
    """

    def put_object(self, object_key: str, content: bytes, content_type: str) -> None: ...

    def get_object(self, object_key: str) -> bytes: ...

    def delete_prefix(self, prefix: str) -> None:
        """Erase every object whose key starts with `prefix`."""

    def create_signed_url(self, object_key: str, lifetime: timedelta) -> str: ...
