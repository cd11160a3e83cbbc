"""Validation of an uploaded clip and its conversion to upright 720p H.264/AAC."""

import os
from dataclasses import dataclass
from pathlib import Path

from setlight.media.errors import InvalidMediaError
from setlight.media.ffmpeg_runner import (
    FfmpegError,
    FfmpegTimeoutError,
    Options,
    Stream,
    convert_file,
    probe_file,
)
from setlight.media.images import write_image_variants
from setlight.media.urls import MediaVariant

VIDEO_FORMATS = "mov,matroska"
MAX_CLIP_SECONDS = 60
# A "60 s" export measures up to 60.07 s because of AAC padding.
DURATION_TOLERANCE_SECONDS = 0.5
MAX_MISSING_SECONDS = 1
MAX_SOURCE_PIXELS = 8192 * 4320
MAX_LONG_EDGE = 1280
MAX_SHORT_EDGE = 720
MAX_FRAME_RATE = 30
MAX_REMUX_FRAME_RATE = 30.5
MAX_REMUX_BIT_RATE = 4_000_000
REMUX_PROFILES = ("Constrained Baseline", "Baseline", "Main", "High")
HDR_TRANSFERS = ("arib-std-b67", "smpte2084")
TRANSCODE_TIMEOUT_SECONDS = 480
INSPECTION_TIMEOUT_SECONDS = 30

DAMAGED_VIDEO_MESSAGE = "This video is damaged or incomplete. Export it again or choose another."

# Fits the displayed size (`iw * sar` by `ih`) into 720p in either orientation, never upscaling.
SCALE_FACTOR = f"min(1,min({MAX_LONG_EDGE}/max(iw*sar,ih),{MAX_SHORT_EDGE}/min(iw*sar,ih)))"
SCALE_FILTER = (
    f"scale=w='max(2,2*trunc(round(iw*sar*{SCALE_FACTOR})/2))'"
    f":h='max(2,2*trunc(round(ih*{SCALE_FACTOR})/2))':flags=bilinear,setsar=1"
)
TONE_MAPPING_FILTER = (
    "zscale=t=linear:npl=100,format=gbrpf32le,zscale=p=bt709,"
    "tonemap=hable:desat=0,zscale=t=bt709:m=bt709:r=tv"
)
ENCODER_OPTIONS: Options = {
    "fpsmax": MAX_FRAME_RATE,
    "c:v": "libx264",
    "preset": "superfast",
    "crf": 24,
    "maxrate": "3M",
    "bufsize": "6M",
    "g": 60,
    "c:a": "aac",
    "b:a": "128k",
    "ac": 2,
    "max_error_rate": 0.1,
}


@dataclass(frozen=True)
class VideoInfo:
    duration_seconds: float
    bit_rate: int
    video: Stream
    audio: Stream | None

    @property
    def clip_duration_seconds(self) -> int:
        """The duration after trimming, as stored and displayed."""
        return max(1, min(MAX_CLIP_SECONDS, round(self.duration_seconds)))


def inspect_video(path: Path) -> VideoInfo:
    """Probe `path`; raise `InvalidMediaError` unless it is a video within the clip limits."""
    try:
        probe = probe_file(path, formats=VIDEO_FORMATS)
    except FfmpegError as error:
        raise InvalidMediaError(
            "We can’t read this file. Choose a complete MP4, MOV or WebM video."
        ) from error
    video = probe.find_stream("video")
    duration_seconds = probe.format.duration
    if video is None:
        raise InvalidMediaError("This file has no picture. Choose a video.")
    if not duration_seconds:
        raise InvalidMediaError("This video doesn’t say how long it is. Export it as MP4 first.")
    if duration_seconds >= MAX_CLIP_SECONDS + DURATION_TOLERANCE_SECONDS:
        raise InvalidMediaError(
            f"This video is {int(duration_seconds + 0.5)} seconds long. "
            f"Clips can be up to {MAX_CLIP_SECONDS} seconds, so trim it first."
        )
    if video.width * video.height > MAX_SOURCE_PIXELS:
        raise InvalidMediaError("Videos can be up to 8K. Export this one at a lower resolution.")
    return VideoInfo(duration_seconds, probe.format.bit_rate, video, probe.find_stream("audio"))


def is_compliant(info: VideoInfo) -> bool:
    """Return whether the streams already meet the output format, so that a remux suffices."""
    video, audio = info.video, info.audio
    short_edge, long_edge = sorted((video.width, video.height))
    return (
        video.codec_name == "h264"
        and video.profile in REMUX_PROFILES
        and video.pix_fmt == "yuv420p"
        and video.color_transfer not in HDR_TRANSFERS
        and video.sample_aspect_ratio == "1:1"
        and not any(side_data.rotation for side_data in video.side_data_list)
        and short_edge <= MAX_SHORT_EDGE
        and long_edge <= MAX_LONG_EDGE
        and video.frame_rate is not None
        and video.frame_rate <= MAX_REMUX_FRAME_RATE
        and info.bit_rate <= MAX_REMUX_BIT_RATE
        and (audio is None or (audio.codec_name == "aac" and audio.channels <= 2))
    )


def write_clip_variants(source_path: Path, output_directory: Path) -> None:
    """Write the playable video and its posters; raise `InvalidMediaError` for bad content."""
    source_info = inspect_video(source_path)
    video_path = output_directory / MediaVariant.VIDEO
    try:
        _write_video(source_path, source_info, video_path)
        output_info = inspect_video(video_path)
        # ffmpeg exits with status 0 on a truncated file, after writing the part that exists.
        if output_info.duration_seconds < source_info.duration_seconds - MAX_MISSING_SECONDS:
            raise InvalidMediaError(DAMAGED_VIDEO_MESSAGE)
        _verify_samples(video_path)
        _write_posters(video_path, output_info.video.duration or 0)
    except FfmpegTimeoutError as error:
        raise InvalidMediaError(
            "Processing took too long. Try again or post it in 1080p."
        ) from error
    except (FfmpegError, InvalidMediaError) as error:
        raise InvalidMediaError(DAMAGED_VIDEO_MESSAGE) from error


def _write_video(source_path: Path, info: VideoInfo, output_path: Path) -> None:
    codec_options = {"c": "copy"} if is_compliant(info) else _build_encoder_options(info.video)
    convert_file(
        source_path,
        output_path,
        formats=VIDEO_FORMATS,
        stream_selectors=["V:0", "a:0?"],
        input_options={"max_pixels": MAX_SOURCE_PIXELS},
        output_options={"t": MAX_CLIP_SECONDS, "movflags": "+faststart", **codec_options},
        timeout_seconds=TRANSCODE_TIMEOUT_SECONDS,
    )


def _build_encoder_options(video: Stream) -> Options:
    tone_mapping = [TONE_MAPPING_FILTER] if video.color_transfer in HDR_TRANSFERS else []
    return {"vf": ",".join([SCALE_FILTER, *tone_mapping, "format=yuv420p"]), **ENCODER_OPTIONS}


def _verify_samples(video_path: Path) -> None:
    """Parse the NAL units without decoding them, since a remux copies corrupt samples unread."""
    convert_file(
        video_path,
        Path(os.devnull),
        formats=VIDEO_FORMATS,
        stream_selectors=["V:0"],
        input_options={},
        output_options={"c": "copy", "bsf:v": "h264_mp4toannexb", "xerror": None, "f": "null"},
        timeout_seconds=INSPECTION_TIMEOUT_SECONDS,
    )


def _write_posters(video_path: Path, duration_seconds: float) -> None:
    """Write both image sizes of the frame at 1 s, since many clips fade in from black."""
    frame_path = video_path.with_name("frame.png")
    convert_file(
        video_path,
        frame_path,
        formats=VIDEO_FORMATS,
        stream_selectors=["V:0"],
        input_options={"ss": 1 if duration_seconds >= 2 else 0},
        output_options={"frames:v": 1, "compression_level": 0},
        timeout_seconds=INSPECTION_TIMEOUT_SECONDS,
    )
    if not frame_path.exists():
        raise InvalidMediaError(DAMAGED_VIDEO_MESSAGE)
    with frame_path.open("rb") as frame_file:
        write_image_variants(frame_file, video_path.parent)
    frame_path.unlink()
