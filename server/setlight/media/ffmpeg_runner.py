"""Execution of ffprobe and ffmpeg on untrusted files, with whitelists and timeouts."""

import signal
import subprocess
from collections.abc import Mapping, Sequence
from pathlib import Path

import ffmpeg
from pydantic import BaseModel

PROBE_TIMEOUT_SECONDS = 15

# A value of None is a flag without an argument.
Options = Mapping[str, str | float | None]


class FfmpegError(Exception):
    """ffprobe or ffmpeg could not process its input."""


class FfmpegTimeoutError(FfmpegError):
    """ffprobe or ffmpeg exceeded its timeout and was killed."""


class SideData(BaseModel):
    rotation: float = 0


class Disposition(BaseModel):
    attached_pic: bool = False


class Stream(BaseModel):
    codec_type: str = ""
    codec_name: str = ""
    profile: str = ""
    duration: float | None = None
    width: int = 0
    height: int = 0
    pix_fmt: str = ""
    sample_aspect_ratio: str = "1:1"
    avg_frame_rate: str = "0/0"
    color_transfer: str = ""
    channels: int = 0
    disposition: Disposition = Disposition()
    side_data_list: list[SideData] = []

    @property
    def frame_rate(self) -> float | None:
        frame_count, seconds = map(int, self.avg_frame_rate.split("/"))
        return frame_count / seconds if seconds else None


class Container(BaseModel):
    duration: float | None = None
    bit_rate: int = 0


class Probe(BaseModel):
    """The fields of ffprobe's JSON output that Setlight reads."""

    format: Container
    streams: list[Stream]

    def find_stream(self, codec_type: str) -> Stream | None:
        """Return the first stream of `codec_type`, ignoring cover art."""
        for stream in self.streams:
            if stream.codec_type == codec_type and not stream.disposition.attached_pic:
                return stream
        return None


def probe_file(path: Path, *, formats: str) -> Probe:
    """Return the streams of `path`, which must match a demuxer in comma-separated `formats`."""
    # `ffmpeg.probe` has no timeout.
    arguments = ["ffprobe", "-v", "error", "-of", "json", "-show_format", "-show_streams"]
    arguments += ["-protocol_whitelist", "file", "-format_whitelist", formats, str(path.resolve())]
    output = _run_process(arguments, PROBE_TIMEOUT_SECONDS)
    # Tags written by old encoders are not always UTF-8.
    return Probe.model_validate_json(output.decode(errors="replace"))


def convert_file(
    source_path: Path,
    output_path: Path,
    *,
    formats: str,
    stream_selectors: Sequence[str],
    input_options: Options,
    output_options: Options,
    timeout_seconds: float,
) -> None:
    """Write the selected streams of `source_path` to `output_path`, without metadata."""
    source = ffmpeg.input(
        str(source_path.resolve()),
        protocol_whitelist="file",
        format_whitelist=formats,
        **input_options,
    )
    output = ffmpeg.output(
        *(source[selector] for selector in stream_selectors),
        str(output_path.resolve()),
        map_metadata=-1,
        map_chapters=-1,
        **output_options,
    )
    command = ["ffmpeg", "-nostdin", "-v", "error"]
    _run_process(output.compile(cmd=command, overwrite_output=True), timeout_seconds)


def _run_process(arguments: Sequence[str], timeout_seconds: float) -> bytes:
    try:
        process = subprocess.run(arguments, capture_output=True, timeout=timeout_seconds)
    except subprocess.TimeoutExpired as error:
        raise FfmpegTimeoutError(f"{arguments[0]} exceeded {timeout_seconds=}") from error
    if process.returncode == 0:
        return process.stdout
    stderr_tail = process.stderr.decode(errors="replace")[-500:]
    description = f"{arguments[0]} exited with status {process.returncode}: {stderr_tail}"
    # A kill signal and a full disk say nothing about the input, so a retry can succeed.
    if process.returncode == -signal.SIGKILL or "No space left on device" in stderr_tail:
        raise OSError(description)
    raise FfmpegError(description)
