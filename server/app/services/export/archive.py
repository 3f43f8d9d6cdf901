"""Streams a company's data as a ZIP archive."""

from collections.abc import Iterator
from concurrent.futures import Executor, Future, ThreadPoolExecutor, wait
from io import RawIOBase
from pathlib import Path
from tempfile import TemporaryDirectory
from time import localtime
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from app.errors import UpstreamError
from app.models.company import Company
from app.resources import Resources
from app.services.export.files import iterate_file_pages
from app.services.export.workbook import write_workbook

WORKBOOK_NAME = "reinblick.xlsx"
MISSING_FILES_NAME = "MISSING-FILES.txt"
# More unreadable files than this indicate an outage, which aborts the download.
MAX_MISSING_FILE_COUNT = 20
PARALLEL_READ_COUNT = 8
CHUNK_SIZE = 1024 * 1024
KEEP_ALIVE_SECONDS = 15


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
        TemporaryDirectory() as directory,
        ThreadPoolExecutor(PARALLEL_READ_COUNT + 1) as executor,
        # The content is compressed already, but streaming extractors need deflate's framing.
        ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=0) as archive,
    ):
        workbook_path = Path(directory) / WORKBOOK_NAME
        workbook_build = executor.submit(write_workbook, resources, company, workbook_path)
        for path, content in read_files(resources, company, executor):
            archive.writestr(path, content)
            yield buffer.drain()
        yield from stream_workbook(archive, buffer, workbook_build, workbook_path)
    yield buffer.drain()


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


def read_files(
    resources: Resources, company: Company, executor: Executor
) -> Iterator[tuple[str, bytes]]:
    """Yield each file's path and content, and last a list of the unreadable ones, if any."""
    missing_paths: list[str] = []
    for page in iterate_file_pages(resources, company):
        for start in range(0, len(page), PARALLEL_READ_COUNT):
            reads = {
                file.path: executor.submit(resources.media_store.get_object, file.object_key)
                for file in page[start : start + PARALLEL_READ_COUNT]
            }
            for path, read in reads.items():
                try:
                    yield path, read.result()
                except UpstreamError:
                    missing_paths.append(path)
                    if len(missing_paths) > MAX_MISSING_FILE_COUNT:
                        raise
    if missing_paths:
        yield MISSING_FILES_NAME, "\n".join(missing_paths).encode()
