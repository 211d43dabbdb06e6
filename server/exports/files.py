from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction

EXPORT_DIRECTORY = "exports"


def get_file_path(file_id: UUID) -> str:
    return f"{EXPORT_DIRECTORY}/{file_id}.zip"


def list_file_paths() -> set[str]:
    try:
        _, file_names = default_storage.listdir(EXPORT_DIRECTORY)
    except FileNotFoundError:
        # On local disk, the first export creates the directory.
        return set()
    return {f"{EXPORT_DIRECTORY}/{file_name}" for file_name in file_names}


def delete_file_after_commit(file_id: UUID | None) -> None:
    """If the storage fails, the purge deletes the file later."""
    if file_id:
        transaction.on_commit(lambda: default_storage.delete(get_file_path(file_id)), robust=True)
