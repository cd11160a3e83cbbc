"""Extraction of the 30 s excerpt of an uploaded track."""

from pathlib import Path

from setlight.media.errors import InvalidMediaError
from setlight.media.ffmpeg_runner import FfmpegError, convert_file, probe_file
from setlight.media.urls import MediaVariant

AUDIO_FORMATS = "mp3,wav,aiff,flac,mov,ogg,aac"
EXCERPT_SECONDS = 30
MIN_TRACK_SECONDS = 1
FADE_SECONDS = 0.5
EXCERPT_TIMEOUT_SECONDS = 60

UNREADABLE_AUDIO_MESSAGE = (
    "We can’t read this file. Choose an MP3, M4A, WAV, AIFF, FLAC or Ogg track."
)


def get_excerpt_start(duration_seconds: float) -> float:
    """Return the offset of the excerpt: a third of the way in, which skips a club track's intro."""
    return max(0, min(duration_seconds / 3, duration_seconds - EXCERPT_SECONDS))


def write_track_excerpt(source_path: Path, output_directory: Path) -> int:
    """Write the excerpt as AAC and return its duration in seconds."""
    output_path = output_directory / MediaVariant.AUDIO
    try:
        _write_excerpt(source_path, _get_audio_duration(source_path), output_path)
        return round(_get_audio_duration(output_path))
    except FfmpegError as error:
        raise InvalidMediaError(UNREADABLE_AUDIO_MESSAGE) from error


def _get_audio_duration(path: Path) -> float:
    probe = probe_file(path, formats=AUDIO_FORMATS)
    if probe.find_stream("audio") is None or probe.format.duration is None:
        raise InvalidMediaError(UNREADABLE_AUDIO_MESSAGE)
    if probe.format.duration < MIN_TRACK_SECONDS:
        raise InvalidMediaError("This track is shorter than a second. Choose the full track.")
    return probe.format.duration


def _write_excerpt(source_path: Path, duration_seconds: float, output_path: Path) -> None:
    fade_out_start = min(duration_seconds, EXCERPT_SECONDS) - FADE_SECONDS
    convert_file(
        source_path,
        output_path,
        formats=AUDIO_FORMATS,
        stream_selectors=["a:0"],
        input_options={"ss": get_excerpt_start(duration_seconds)},
        output_options={
            "t": EXCERPT_SECONDS,
            "af": f"afade=t=in:d={FADE_SECONDS},afade=t=out:st={fade_out_start}:d={FADE_SECONDS}",
            "c:a": "aac",
            "aac_coder": "fast",
            "b:a": "160k",
            "ac": 2,
            "ar": 44100,
            "movflags": "+faststart",
        },
        timeout_seconds=EXCERPT_TIMEOUT_SECONDS,
    )
