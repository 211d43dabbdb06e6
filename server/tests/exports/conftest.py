import pytest


@pytest.fixture(autouse=True)
def isolate_storage(media_directory):
    """The purge deletes, and the tests count, every file in the storage."""
