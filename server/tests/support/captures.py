"""Saved responses of the real league sites. They belong to the league and are not committed."""

import os
from pathlib import Path

import pytest


def get_captures_directory():
    """Return LEAGUE_CAPTURES_DIRECTORY, or skip the calling test if it is not set."""
    directory = os.environ.get("LEAGUE_CAPTURES_DIRECTORY")
    if not directory:
        pytest.skip("LEAGUE_CAPTURES_DIRECTORY is not set")
    return Path(directory)


def find_captures(pattern):
    """Return the sorted paths of the captures whose file name matches the glob `pattern`."""
    directory = get_captures_directory()
    paths = sorted(directory.rglob(pattern))
    assert paths, f"no file matches {pattern} in {directory}"
    return paths


def read_capture(pattern):
    """Return the bytes of the one capture whose file name matches the glob `pattern`."""
    [path] = find_captures(pattern)
    return path.read_bytes()
