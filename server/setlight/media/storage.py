"""Layout of the media directory.

public/{media_id}/{variant}    served to anyone, subject to `access`
private/{media_id}/...         claim evidence, and a clip's original until it is transcoded
staging/{random}/              files being written, moved into place by one atomic rename
uncommitted/{media_id}/        an empty marker, until the upload's row is committed
"""

import shutil
import time
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from setlight.core.settings import Settings

ORIGINAL_FILE_NAME = "original"


def get_public_directory(settings: Settings, media_id: UUID) -> Path:
    return settings.media_directory / "public" / str(media_id)


def get_private_directory(settings: Settings, media_id: UUID) -> Path:
    return settings.media_directory / "private" / str(media_id)


@contextmanager
def open_staging_directory(settings: Settings) -> Iterator[Path]:
    """Yield an empty directory, and delete it afterwards unless it has been moved."""
    directory = _get_staging_root(settings) / uuid4().hex
    directory.mkdir(parents=True)
    try:
        yield directory
    finally:
        delete_directory(directory)


def move_directory(staging_directory: Path, target_directory: Path) -> None:
    """Rename `staging_directory`, replacing the output of an attempt that did not commit."""
    target_directory.parent.mkdir(exist_ok=True)
    delete_directory(target_directory)
    staging_directory.rename(target_directory)


def delete_directory(directory: Path) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(directory)


def delete_media_directories(settings: Settings, media_ids: Iterable[UUID]) -> None:
    for media_id in media_ids:
        delete_directory(get_public_directory(settings, media_id))
        delete_directory(get_private_directory(settings, media_id))


def delete_stale_staging_directories(settings: Settings, max_age: timedelta) -> None:
    """Delete what killed processes left."""
    for directory in _list_stale_directories(_get_staging_root(settings), max_age):
        delete_directory(directory)


def create_commit_marker(settings: Settings, media_id: UUID) -> None:
    (_get_marker_root(settings) / str(media_id)).mkdir(parents=True)


def delete_commit_marker(settings: Settings, media_id: UUID) -> None:
    delete_directory(_get_marker_root(settings) / str(media_id))


def list_marked_ids(settings: Settings, min_age: timedelta) -> list[UUID]:
    return [
        UUID(path.name) for path in _list_stale_directories(_get_marker_root(settings), min_age)
    ]


def _list_stale_directories(root: Path, max_age: timedelta) -> list[Path]:
    """Modification times follow the system clock."""
    directories = []
    for directory in root.glob("*/"):
        with suppress(FileNotFoundError):
            if time.time() - directory.stat().st_mtime > max_age.total_seconds():
                directories.append(directory)
    return directories


def _get_marker_root(settings: Settings) -> Path:
    return settings.media_directory / "uncommitted"


def _get_staging_root(settings: Settings) -> Path:
    return settings.media_directory / "staging"
