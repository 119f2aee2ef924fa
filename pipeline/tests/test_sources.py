import io
import subprocess
import tarfile
from dataclasses import replace

import pytest

from duskline_pipeline.errors import PipelineError
from duskline_pipeline.sources import Source, compute_sha256, fetch_source


@pytest.fixture
def commands():
    return []


@pytest.fixture
def source(tmp_path, monkeypatch, commands):
    """A package that a stand-in for `npm pack` serves."""
    archive_path = tmp_path / "example.tgz"
    with tarfile.open(archive_path, "w:gz") as archive:
        member = tarfile.TarInfo("package/data.txt")
        member.size = 2
        archive.addfile(member, io.BytesIO(b"42"))

    def run_npm(arguments, cwd, **_):
        commands.append(arguments)
        if arguments != ["npm", "pack", "example@1.0.0"]:
            return subprocess.CompletedProcess(arguments, 1, stderr="No matching version")
        (cwd / archive_path.name).write_bytes(archive_path.read_bytes())
        return subprocess.CompletedProcess(arguments, 0)

    monkeypatch.setattr(subprocess, "run", run_npm)
    return Source("npm", "example", "1.0.0", compute_sha256(archive_path))


def test_package_is_downloaded_once(source, commands, tmp_path):
    fetch_source(source, tmp_path)

    assert (fetch_source(source, tmp_path) / "package/data.txt").read_text() == "42"
    assert len(commands) == 1


def test_package_with_another_checksum_is_refused_and_not_cached(source, tmp_path):
    with pytest.raises(PipelineError, match="expected SHA-256 0000"):
        fetch_source(replace(source, sha256="0" * 64), tmp_path)

    assert list((tmp_path / "sources").iterdir()) == []


def test_client_failure_names_the_command_and_its_message(source, tmp_path):
    with pytest.raises(PipelineError, match=r"`npm pack example@9`.*No matching version"):
        fetch_source(replace(source, version="9"), tmp_path)
