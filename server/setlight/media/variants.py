from enum import StrEnum


class Variant(StrEnum):
    """File names inside the directory of one media row."""

    FULL_IMAGE = "full.jpg"
    THUMBNAIL = "thumb.jpg"
    VIDEO = "video.mp4"
    AUDIO = "audio.m4a"
