import pytest

from setlight.media.audio import get_excerpt_start, write_track_excerpt
from setlight.media.errors import InvalidMediaError
from tests.media_files import encode_image, read_probe, run_ffmpeg, write_audio


@pytest.mark.parametrize(("duration", "expected_start"), [(360, 120), (36, 6), (12, 0)])
def test_excerpt_skips_the_intro_and_stays_inside_the_track(duration, expected_start):
    assert get_excerpt_start(duration) == expected_start


def test_long_track_gives_a_30_second_excerpt(tmp_path):
    assert write_track_excerpt(write_audio(tmp_path / "track.wav", seconds=90), tmp_path) == 30


@pytest.mark.parametrize("extension", ["mp3", "m4a", "aiff", "flac", "ogg"])
def test_short_track_is_kept_whole(tmp_path, extension):
    assert write_track_excerpt(write_audio(tmp_path / f"track.{extension}"), tmp_path) == 2


def test_cover_art_is_removed(tmp_path):
    (tmp_path / "cover.jpg").write_bytes(encode_image())
    inputs = f"-i {write_audio(tmp_path / 'plain.wav')} -i {tmp_path / 'cover.jpg'}"
    source_path = run_ffmpeg(f"{inputs} -map 0 -map 1 -c:v copy", tmp_path / "track.mp3")

    write_track_excerpt(source_path, tmp_path)

    streams = read_probe(tmp_path / "audio.m4a")["streams"]
    assert [stream["codec_name"] for stream in streams] == ["aac"]


def test_image_is_refused(tmp_path):
    (tmp_path / "track.mp3").write_bytes(encode_image())

    with pytest.raises(InvalidMediaError, match="MP3, M4A"):
        write_track_excerpt(tmp_path / "track.mp3", tmp_path)
