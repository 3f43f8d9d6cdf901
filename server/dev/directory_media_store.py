"""A media store on the local disk, with signed URLs that the API process serves itself."""

from datetime import timedelta
from pathlib import Path
from uuid import uuid4

import jwt
from fastapi import APIRouter, HTTPException
from fastapi.responses import FileResponse

from app.clock import get_system_time
from app.errors import UpstreamError
from app.services.tokens import get_signing_key
from app.settings import Settings


class DirectoryMediaStore:
    def __init__(self, directory: Path, settings: Settings) -> None:
        self._directory = directory
        self._public_url = settings.public_url
        self._signing_key = get_signing_key(settings)

    def put_object(self, object_key: str, content: bytes, content_type: str) -> None:
        path = self._directory / object_key
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_name(f"{uuid4()}.tmp")
        temporary_path.write_bytes(content)
        temporary_path.replace(path)

    def get_object(self, object_key: str) -> bytes:
        try:
            return (self._directory / object_key).read_bytes()
        except OSError as error:
            raise UpstreamError(f"object {object_key!r} cannot be read") from error

    def delete_prefix(self, prefix: str) -> None:
        prefix_path = f"{self._directory}/{prefix}"
        for path in list((self._directory / prefix.rpartition("/")[0]).rglob("*")):
            if path.is_file() and path.as_posix().startswith(prefix_path):
                path.unlink()

    def create_signed_url(self, object_key: str, lifetime: timedelta) -> str:
        claims = {"key": object_key, "exp": get_system_time() + lifetime}
        return f"{self._public_url}/dev/objects/{jwt.encode(claims, self._signing_key)}"

    def create_router(self) -> APIRouter:
        router = APIRouter(include_in_schema=False)

        @router.get("/dev/objects/{token}")
        def get_object(token: str) -> FileResponse:
            try:
                object_key = jwt.decode(token, self._signing_key)["key"]
            except (jwt.InvalidTokenError, KeyError) as error:
                raise HTTPException(403, "the URL is invalid or has expired") from error
            path = self._directory / object_key
            if not path.is_file():
                raise HTTPException(404, f"object {object_key!r} does not exist")
            return FileResponse(path, headers={"Cache-Control": "private, max-age=600"})

        return router
