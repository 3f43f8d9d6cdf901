"""Streams a company's data as a ZIP archive.

A cancelled download closes these generators in the event loop's thread, so their clean-up must
not wait for other threads.
"""

from collections.abc import Iterator
from concurrent.futures import Future, ThreadPoolExecutor, wait
from contextlib import contextmanager
from io import RawIOBase
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Event
from time import localtime
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from app.errors import UpstreamError
from app.models.company import Company
from app.resources import Resources
from app.services.export.files import ExportFile, iterate_file_pages
from app.services.export.workbook import write_workbook

WORKBOOK_NAME = "reinblick.xlsx"
MISSING_FILES_NAME = "MISSING-FILES.txt"
# More unreadable files than this indicate an outage, which aborts the download.
MAX_MISSING_FILE_COUNT = 20
PARALLEL_READ_COUNT = 8
CHUNK_SIZE = 1024 * 1024
KEEP_ALIVE_SECONDS = 15
# Each build holds a database connection and competes with requests for the interpreter.
WORKBOOK_EXECUTOR = ThreadPoolExecutor(max_workers=2)


class ChunkBuffer(RawIOBase):
    """An unseekable file that holds written bytes until they are drained."""

    def __init__(self) -> None:
        self._content = bytearray()

    def write(self, data: Any) -> int:
        self._content += data
        return len(data)

    def drain(self, max_size: int | None = None) -> bytes:
        chunk = bytes(self._content[:max_size])
        del self._content[:max_size]
        return chunk


def stream_archive(resources: Resources, company: Company) -> Iterator[bytes]:
    """The workbook is built in a thread while the files are sent."""
    buffer = ChunkBuffer()
    with (
        start_workbook_build(resources, company) as (build, workbook_path),
        # The content is compressed already, but streaming extractors need deflate's framing.
        ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=0) as archive,
    ):
        for path, content in read_files(resources, company):
            archive.writestr(path, content)
            yield buffer.drain()
        yield from stream_workbook(archive, buffer, build, workbook_path)
    yield buffer.drain()


@contextmanager
def start_workbook_build(
    resources: Resources, company: Company
) -> Iterator[tuple[Future[None], Path]]:
    """Leaving the block cancels an unfinished build. The file is erased once the build ends."""
    directory = TemporaryDirectory()
    path = Path(directory.name) / WORKBOOK_NAME
    cancellation = Event()
    build = WORKBOOK_EXECUTOR.submit(write_workbook, resources, company, path, cancellation)
    try:
        yield build, path
    finally:
        cancellation.set()
        build.add_done_callback(lambda _: directory.cleanup())


def stream_workbook(
    archive: ZipFile, buffer: ChunkBuffer, build: Future[None], path: Path
) -> Iterator[bytes]:
    """Until `build` ends, send the entry's header byte by byte, so that no idle timeout expires."""
    entry_info = ZipInfo(WORKBOOK_NAME, localtime()[:6])
    entry_info.compress_type = ZIP_DEFLATED
    with archive.open(entry_info, "w") as entry:
        while wait([build], KEEP_ALIVE_SECONDS).not_done:
            yield buffer.drain(1)
        build.result()
        with path.open("rb") as workbook:
            while chunk := workbook.read(CHUNK_SIZE):
                entry.write(chunk)
                yield buffer.drain()


def read_files(resources: Resources, company: Company) -> Iterator[tuple[str, bytes]]:
    """Yield each file's path and content, and last a list of the unreadable ones, if any."""
    missing_paths: list[str] = []
    for page in iterate_file_pages(resources, company):
        for start in range(0, len(page), PARALLEL_READ_COUNT):
            reads = read_in_parallel(resources, page[start : start + PARALLEL_READ_COUNT])
            for path, read in reads.items():
                try:
                    yield path, read.result()
                except UpstreamError:
                    missing_paths.append(path)
                    if len(missing_paths) > MAX_MISSING_FILE_COUNT:
                        raise
    if missing_paths:
        yield MISSING_FILES_NAME, "\n".join(missing_paths).encode()


def read_in_parallel(resources: Resources, files: list[ExportFile]) -> dict[str, Future[bytes]]:
    """Return the finished reads by path."""
    get_object = resources.media_store.get_object
    with ThreadPoolExecutor(len(files)) as executor:
        return {file.path: executor.submit(get_object, file.object_key) for file in files}
